import path from "node:path";

import type { TagRecord } from "@/admin/input/records";
import { uploadImage } from "@/admin/server/siteMaps";
import { applyInspection } from "@/functions/src/inspections/applyInspection";
import { readDocument } from "@/functions/src/readDocuments";
import { applyTagChange } from "@/functions/src/tags/applyTagChange";
import type { UserProfile } from "@/src/domain/company";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/src/domain/dates";
import { DEFAULT_CHECKLIST_TEMPLATES } from "@/src/domain/defaultChecklists";
import { getDocumentPath } from "@/src/domain/documents";
import {
  getInspectionResult,
  INSPECTION_FORMAT_VERSION,
  type InspectionItem,
  type InspectionUpload,
  type PhotoLink,
} from "@/src/domain/inspection";
import { getPhotoKey } from "@/src/domain/media";
import { hasSiteAccess, isSupervisor } from "@/src/domain/permissions";
import {
  type Tag,
  TAG_FORMAT_VERSION,
  type TagChange,
  type TagChangeRequest,
  tagSchema,
} from "@/src/domain/tag";
import { getDueCutoff } from "@/src/domain/tagDue";

import { createHandlerContext, requireValue, getUser, type HistoryContext } from "./history";
import { DEMO_LOGINS } from "./logins";
import { buildSignaturePath } from "./signatures";
import { type ChangeStep, type InspectionStep, listRoutineSteps, TAG_PLANS, type TagStep } from "./tagPlans";

const METERS_PER_DEGREE = 111_320;
const INSPECTION_DURATION_MS = 6 * MINUTE_MS;

/** The morning round is spread over at most this long after the inspection period starts. */
const ROUND_DURATION_MS = 4 * HOUR_MS;

interface StepOrigin {
  id: string;
  user: UserProfile;
  startedAt: number;
  finishedAt: number;
}

const buildInspection = (
  tag: Tag,
  step: InspectionStep,
  { id, user, startedAt, finishedAt }: StepOrigin,
): InspectionUpload => {
  const template = DEFAULT_CHECKLIST_TEMPLATES.find(({ scaffoldType }) => scaffoldType === tag.scaffoldType);
  const items = requireValue(template, `checklist "${tag.scaffoldType}"`).items.map(
    (item): InspectionItem => {
      const note = step.failures?.[item.id] ?? "";
      const safeAnswer = item.id === "parts_fit" ? "na" : "pass";
      return {
        itemId: item.id,
        section: item.section.en,
        text: item.text.en,
        hint: item.hint.en,
        answer: note ? "fail" : safeAnswer,
        isBulkPass: false,
        note,
        photoIds: note ? (step.photoIds ?? []) : [],
      };
    },
  );
  return {
    id,
    formatVersion: INSPECTION_FORMAT_VERSION,
    mutationId: id,
    siteId: tag.siteId,
    tagId: tag.id,
    tagNumber: tag.number,
    scaffoldType: tag.scaffoldType,
    size: tag.size,
    description: tag.description,
    configurationId: tag.configurationId,
    clearedFailureIds: tag.openFailures.map((failure) => failure.id),
    inspectorId: user.id,
    inspectorName: user.name,
    inspectorPosition: isSupervisor(user) ? "supervisor" : "foreman",
    locale: "en",
    startedAt,
    submittedAt: finishedAt,
    lat: tag.lat,
    lng: tag.lng,
    accuracyM: 6,
    locationSource: "gps",
    result: getInspectionResult(items),
    items,
    photoIds: items.flatMap((item) => item.photoIds),
    actionTaken: step.actionTaken ?? "",
    furtherAction: step.furtherAction ?? "",
    signatures: [
      {
        signerRole: "inspector",
        signerId: user.id,
        signerName: user.name,
        imageRef: buildSignaturePath(user.name),
        signedAt: finishedAt,
      },
    ],
  };
};

const addPhotos = async (
  { store, mediaUrlSigner, records }: HistoryContext,
  { id: inspectionId, siteId, inspectorId, photoIds }: InspectionUpload,
): Promise<void> => {
  const companyId = records.company.id;
  for (const photoId of photoIds) {
    const remoteRef = getPhotoKey({ companyId, inspectionId, photoId });
    await uploadImage(mediaUrlSigner, remoteRef, path.join(__dirname, "photos", `${photoId}.jpg`), "jpg");
    const link: PhotoLink = { id: photoId, inspectionId, siteId, inspectorId, remoteRef };
    store.putDocument(getDocumentPath(companyId, "photos", photoId), link);
  }
};

const buildChange = (tag: Tag, step: ChangeStep): TagChange => {
  if (step.kind === "fail") return { kind: "fail", note: step.note };
  const fields =
    step.kind === "edit"
      ? step.fields
      : { location: { lat: tag.lat + step.northM / METERS_PER_DEGREE, lng: tag.lng } };
  return { kind: "edit", version: tag.version, fields };
};

const runStep = async (
  context: HistoryContext,
  tagId: string,
  step: TagStep,
  origin: StepOrigin,
): Promise<void> => {
  const { store } = context;
  const companyId = context.records.company.id;
  const handlerContext = createHandlerContext(context, origin.finishedAt);
  const tag = requireValue(
    await readDocument(store, getDocumentPath(companyId, "tags", tagId), tagSchema),
    `tag "${tagId}"`,
  );

  if (step.kind === "inspect") {
    const inspection = buildInspection(tag, step, origin);
    store.putDocument(
      getDocumentPath(companyId, "inspections", inspection.id),
      inspection,
      origin.finishedAt,
    );
    await addPhotos(context, inspection);
    await applyInspection(handlerContext, companyId, origin.id);
    return;
  }

  const request: TagChangeRequest = {
    formatVersion: TAG_FORMAT_VERSION,
    mutationId: origin.id,
    authorId: origin.user.id,
    tagId,
    siteId: tag.siteId,
    source: step.source,
    at: origin.finishedAt,
    change: buildChange(tag, step),
  };
  const { refusal } = await applyTagChange(handlerContext, { userId: origin.user.id, companyId }, request);
  if (refusal) throw new Error(`Demo change "${origin.id}" was refused with code "${refusal.code}"`);
};

const listSteps = (context: HistoryContext, tag: TagRecord, tagIndex: number): TagStep[] => {
  const plannedSteps = TAG_PLANS[tag.number];
  if (plannedSteps) return plannedSteps;
  const isForemanTag =
    tagIndex % 3 !== 0 && hasSiteAccess(getUser(context, DEMO_LOGINS.foreman.name), tag.siteId);
  const steps = listRoutineSteps(isForemanTag ? DEMO_LOGINS.foreman.name : DEMO_LOGINS.secondForeman.name);
  return context.hasFullHistory ? steps : steps.slice(-1);
};

/** Inspects, edits and releases the imported tags through the real handlers. */
export const addTagHistory = async (context: HistoryContext): Promise<void> => {
  const { records, now } = context;
  const periodStart = Math.max(...records.sites.map((site) => getDueCutoff(site, now)));
  const roundDuration = Math.min(now - periodStart, ROUND_DURATION_MS);

  for (const [tagIndex, tag] of records.tags.entries()) {
    const latestStartedAt = periodStart + Math.floor((roundDuration * (tagIndex + 1)) / records.tags.length);
    for (const [stepIndex, step] of listSteps(context, tag, tagIndex).entries()) {
      const startedAt = latestStartedAt - step.daysAgo * DAY_MS;
      await runStep(context, tag.id, step, {
        id: `demo-${tag.number}-${stepIndex + 1}`,
        user: getUser(context, step.userName),
        startedAt,
        finishedAt: Math.min(startedAt + INSPECTION_DURATION_MS, now),
      });
    }
  }
};
