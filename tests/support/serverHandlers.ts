import { applyInspection } from "@/functions/src/inspections/applyInspection";
import { sendNotification } from "@/functions/src/push/sendNotification";
import { applyTagChange } from "@/functions/src/tags/applyTagChange";
import { acceptTimesheet } from "@/functions/src/timesheets/acceptTimesheet";
import { reviewTimesheet } from "@/functions/src/timesheets/reviewTimesheet";
import type { Caller, HandlerContext, PushMessage } from "@/functions/src/types";
import type { CallableName } from "@/src/types/server";

/** The real function handlers, called directly instead of through Cloud Functions. */
export const createServerHandlers = (context: HandlerContext) => {
  const pushMessages: PushMessage[] = [];
  const pushSender = {
    sendMessages: async (messages: PushMessage[]) => {
      pushMessages.push(...messages);
      return { deadTokens: [] };
    },
  };

  return {
    pushMessages,
    handleCall: (name: CallableName, caller: Caller, payload: unknown): Promise<unknown> => {
      if (name === "reviewTimesheet") return reviewTimesheet(context, caller, payload);
      if (name === "applyTagChange") return applyTagChange(context, caller, payload);
      throw new Error(`The test server has no callable "${name}"`);
    },
    /** Runs the trigger, if there is one, for a write to `path`. */
    handleWrite: async (path: string): Promise<void> => {
      const [, companyId, collection, id, subcollection] = path.split("/");
      if (!companyId || !id || subcollection) return;
      if (collection === "timesheets") await acceptTimesheet(context, companyId, id);
      if (collection === "inspections") await applyInspection(context, companyId, id);
      if (collection === "notifications") await sendNotification({ ...context, pushSender }, companyId, id);
    },
  };
};
