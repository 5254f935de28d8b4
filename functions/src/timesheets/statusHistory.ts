import type { StatusEvent } from "@/src/domain/timesheet";

// Both limits keep a sheet that goes back and forth many times within Firestore's document size.
const MAX_EVENT_COUNT = 60;
const MAX_REASON_COUNT = 10;

type NewStatusEvent = Pick<StatusEvent, "status" | "at"> & Partial<StatusEvent>;

/** Drops the oldest events past the limit. Omitted fields describe an event by the server, with no comment. */
export const appendStatusEvents = (history: StatusEvent[], newEvents: NewStatusEvent[]): StatusEvent[] => {
  const events = newEvents.map(({ reasons = [], ...event }) => ({
    actorId: null,
    actorName: null,
    comment: null,
    ...event,
    reasons: reasons.slice(0, MAX_REASON_COUNT),
  }));
  return [...history, ...events].slice(-MAX_EVENT_COUNT);
};
