import type { ReactElement } from "react";

export const SyncBanner = (): ReactElement | null => null;
