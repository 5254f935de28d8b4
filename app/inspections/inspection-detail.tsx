import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";

import { InspectionDetail } from "./detail/InspectionDetail";

export const InspectionDetailScreen = ({
  route,
  navigation,
}: RootScreenProps<"InspectionDetail">): ReactElement => (
  <InspectionDetail inspectionId={route.params.inspectionId} onBack={navigation.goBack} />
);
