export const reportReasons = {
  rangeReversed: "The end date is before the start date.",
  rangeTooLong: "A report covers up to {{limit}} days. Choose a shorter range.",
  datesNotDownloaded: "Some of these dates aren't on this device yet. Connect, then try again.",
  exportRecordMissing: "This is no longer on this device, so it can't be shared.",
  tooManyLabels: "Print up to {{limit}} labels at a time.",
};
