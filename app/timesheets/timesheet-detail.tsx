import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";

import { TimesheetPane } from "./detail/TimesheetPane";

export const TimesheetDetail = ({ navigation, route }: RootScreenProps<"TimesheetDetail">): ReactElement => {
  const { timesheetId } = route.params;
  return <TimesheetPane key={timesheetId} timesheetId={timesheetId} onBack={navigation.goBack} />;
};
