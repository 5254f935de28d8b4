export const inspectionReasons = {
  checklistMissing:
    "There is no checklist for this scaffold type. Check the tag's type, or ask the office to add one.",
  inspectionDraftNotFound: "This inspection was already submitted or discarded.",
  inspectionItemsUnanswered: "Answer every item before you submit. Still blank: {{count}}.",
  inspectionLocationRequired: "Pin your location before you submit.",
  inspectionSignatureRequired: "Sign the inspection before you submit.",
  inspectionSignatureInvalid: "That signature couldn't be saved. Clear it and sign again.",
  inspectionSignerNameRequired: "Enter the second signer's name.",
  inspectionSignerNameTooLong: "Keep the name to {{limit}} characters or fewer.",
  inspectionNoteTooLong: "Keep the note to {{limit}} characters or fewer.",
  inspectionInvalid: "This inspection could not be read. It is still on this device. Tell the office.",
  inspectionRefused:
    "The server didn't accept this inspection. It is still on this device. Ask the office to check your access, then retry.",
  photoLimit: "An item can have up to {{limit}} photos. Remove one to add another.",
  photoMissing:
    "This photo is no longer on this device, so it can't be sent. The inspection is not affected.",
  photoRefused: "The server didn't accept this photo. Ask the office to check your access, then retry.",
};
