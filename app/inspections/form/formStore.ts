import { createStore, type StoreApi } from "zustand";

import type { SaveState } from "@/src/components/SavedIndicator";
import type { Answer, InspectionLocation, InspectionSignature } from "@/src/domain/inspection";
import { type DraftItem, type InspectionDraft, listBulkPassItemIds } from "@/src/domain/inspectionDraft";
import {
  getInspectionDraft,
  passRemainingItems,
  saveDraftDetails,
  saveDraftItem,
  saveDraftSignature,
} from "@/src/services/inspectionDrafts";
import type { AccountContext } from "@/src/sync/context";

import { createWriteQueue } from "./writeQueue";

export interface FormItem extends DraftItem {
  isNoteOpen: boolean;
}

export interface SecondSigner {
  name: string;
  path: string | null;
}

export interface FormState {
  /** The draft as it was when the form opened. The fields below hold the current input. */
  draft: InspectionDraft;
  items: FormItem[];
  /** A stored GPS fix is not restored, because it is stale by the time a draft is resumed. */
  manualLocation: InspectionLocation | null;
  actionTaken: string;
  furtherAction: string;
  inspectorSignature: string | null;
  secondSigner: SecondSigner | null;
  /** True after an attempt to continue with blank items. */
  areBlanksHighlighted: boolean;
  saveState: SaveState;
  saveError: unknown;
}

interface FormActions {
  setAnswer(itemId: string, answer: Answer): void;
  setNote(itemId: string, note: string): void;
  openNote(itemId: string): void;
  passRemaining(itemIds: string[]): void;
  reloadPhotos(itemId: string): Promise<void>;
  setManualLocation(location: InspectionLocation | null): void;
  setActionText(field: "actionTaken" | "furtherAction", text: string): void;
  setInspectorSignature(path: string | null): void;
  setSecondSigner(signer: SecondSigner | null): void;
  highlightBlanks(): void;
  flush(): Promise<void>;
}

export type FormStore = StoreApi<FormState> & FormActions;

const findSignature = (
  draft: InspectionDraft,
  role: InspectionSignature["signerRole"],
): InspectionSignature | undefined => draft.signatures.find(({ signerRole }) => signerRole === role);

const createInitialState = (draft: InspectionDraft): FormState => {
  const second = findSignature(draft, "second");
  return {
    draft,
    items: draft.items.map((item) => ({ ...item, isNoteOpen: item.note !== "" })),
    manualLocation: draft.location?.locationSource === "manual" ? draft.location : null,
    actionTaken: draft.actionTaken,
    furtherAction: draft.furtherAction,
    inspectorSignature: findSignature(draft, "inspector")?.imageRef ?? null,
    secondSigner: second ? { name: second.signerName, path: second.imageRef } : null,
    areBlanksHighlighted: false,
    saveState: "saved",
    saveError: null,
  };
};

export const countAnswers = (items: FormItem[], answer: Answer | null): number =>
  items.filter((item) => item.answer === answer).length;

export const hasInput = ({ items }: FormState): boolean =>
  items.some(({ answer, note, photoIds }) => answer !== null || note !== "" || photoIds.length > 0);

/** Shows input at once and writes it behind. An unchanged item keeps its identity, so it does not re-render. */
export const createFormStore = (account: AccountContext, draft: InspectionDraft): FormStore => {
  const inspectionId = draft.id;
  const store = createStore<FormState>(() => createInitialState(draft));
  const { enqueue, flush } = createWriteQueue((saveState, saveError = null) =>
    store.setState({ saveState, saveError }),
  );

  const updateItems = (itemIds: string[], changes: Partial<FormItem>): void =>
    store.setState(({ items }) => ({
      items: items.map((item) => (itemIds.includes(item.id) ? { ...item, ...changes } : item)),
    }));

  /** The services clear the stored signatures when an answer changes. */
  const clearSignatures = (): void =>
    store.setState(({ secondSigner }) => ({
      inspectorSignature: null,
      secondSigner: secondSigner && { ...secondSigner, path: null },
    }));

  return {
    ...store,
    flush,
    highlightBlanks: () => store.setState({ areBlanksHighlighted: true }),
    openNote: (itemId) => updateItems([itemId], { isNoteOpen: true }),

    setAnswer: (itemId, answer) => {
      if (store.getState().items.find(({ id }) => id === itemId)?.answer === answer) return;
      updateItems([itemId], { answer, isBulkPass: false });
      clearSignatures();
      enqueue(() => saveDraftItem(account, { inspectionId, itemId, answer }));
    },

    setNote: (itemId, note) => {
      updateItems([itemId], { note, isNoteOpen: true });
      enqueue(() => saveDraftItem(account, { inspectionId, itemId, note }), `note:${itemId}`);
    },

    passRemaining: (sectionItemIds) => {
      const itemIds = listBulkPassItemIds(
        store.getState().items.filter(({ id }) => sectionItemIds.includes(id)),
      );
      if (itemIds.length === 0) return;
      updateItems(itemIds, { answer: "pass", isBulkPass: true });
      clearSignatures();
      enqueue(() => passRemainingItems(account, { inspectionId, itemIds }));
    },

    reloadPhotos: async (itemId) => {
      const item = (await getInspectionDraft(account, inspectionId))?.items.find(({ id }) => id === itemId);
      if (item) updateItems([itemId], { photoIds: item.photoIds });
    },

    setManualLocation: (location) => {
      store.setState({ manualLocation: location });
      enqueue(() => saveDraftDetails(account, { inspectionId, location }), "location");
    },

    setActionText: (field, text) => {
      store.setState({ [field]: text });
      enqueue(() => saveDraftDetails(account, { inspectionId, [field]: text }), field);
    },

    setInspectorSignature: (imageRef) => {
      store.setState({ inspectorSignature: imageRef });
      enqueue(
        () => saveDraftSignature(account, { inspectionId, signerRole: "inspector", imageRef }),
        "inspectorSignature",
      );
    },

    setSecondSigner: (secondSigner) => {
      store.setState({ secondSigner });
      const signerName = secondSigner?.name.trim() ?? "";
      const imageRef = (signerName !== "" && secondSigner?.path) || null;
      enqueue(
        () => saveDraftSignature(account, { inspectionId, signerRole: "second", signerName, imageRef }),
        "secondSigner",
      );
    },
  };
};
