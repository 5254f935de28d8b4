import type { OutboxEntity } from "@/src/database/schema/outbox";

import type { PullSource, UploadHandler } from "../types";
import { inspectionSource } from "./inspectionSource";
import { tagEventSource, tagSource } from "./tagSources";
import { uploadInspection } from "./uploadInspection";
import { uploadPhoto } from "./uploadPhoto";
import { uploadTagChange } from "./uploadTagChange";

export const scaffoldUploadHandlers = {
  tag: uploadTagChange,
  tagFailure: uploadTagChange,
  inspection: uploadInspection,
  photo: uploadPhoto,
} satisfies Partial<Record<OutboxEntity, UploadHandler>>;

export const scaffoldPullSources: PullSource[] = [tagSource, tagEventSource, inspectionSource];
