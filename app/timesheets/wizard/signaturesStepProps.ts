import type { ReactNode } from "react";

import type { TimesheetContent } from "@/src/domain/timesheet";

export type SigningChange = Partial<Pick<TimesheetContent, "signatures" | "reportedProblems">>;

export interface SignaturesStepProps {
  content: TimesheetContent;
  /** True when the foreman chose "Collect signatures"; false when the step was opened or resumed. */
  startsAtFirstPad: boolean;
  /** Rendered under the list's header. It includes the banner for a failed save. */
  stepIndicator: ReactNode;
  /** Rendered at the right of the list's header. */
  saveIndicator: ReactNode;
  isSubmitting: boolean;
  /** Replaces the given fields and saves them. */
  onChange: (change: SigningChange) => void;
  /** Removes the person with their lines and signature. */
  onRemoveCrewMember: (employeeId: string) => void;
  /** Applies `change` first, for "Sign and submit". The wizard reports success or refusal and navigates. */
  onSubmit: (change?: SigningChange) => void;
  /** Opens the previous step. */
  onBack: () => void;
  /** Leaves the wizard and keeps the draft. */
  onClose: () => void;
}
