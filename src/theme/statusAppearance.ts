import type { IconName } from "./icons";
import type { Tone } from "./theme";

export interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

/** Covers timesheet, tag and inspection statuses. The keys are also those of `common:status`. */
export const STATUS_APPEARANCES = {
  draft: { tone: "neutral", icon: "create" },
  queued: { tone: "warning", icon: "cloud-upload" },
  pending_approval: { tone: "info", icon: "hourglass" },
  sent_back: { tone: "danger", icon: "arrow-undo" },
  approved: { tone: "success", icon: "checkmark-circle" },
  rejected: { tone: "danger", icon: "close-circle" },
  active: { tone: "success", icon: "checkmark-circle" },
  due: { tone: "warning", icon: "time" },
  failed: { tone: "danger", icon: "close-circle" },
  released: { tone: "neutral", icon: "archive" },
  submitted: { tone: "info", icon: "paper-plane" },
  pass: { tone: "success", icon: "checkmark-circle" },
  fail: { tone: "danger", icon: "close-circle" },
  na: { tone: "neutral", icon: "remove-circle" },
} as const satisfies Record<string, StatusAppearance>;

export type StatusName = keyof typeof STATUS_APPEARANCES;
