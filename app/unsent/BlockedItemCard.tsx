import type { ReactElement } from "react";

import { TagConflictCard } from "@/app/map/TagConflictCard";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { getTagProblem } from "@/src/services/tagConflicts";
import type { UnsentItem } from "@/src/services/unsentItems";

import { FailedItemCard } from "./FailedItemCard";

/** An item that is not sent until the user acts. */
export const BlockedItemCard = ({ item }: { item: UnsentItem }): ReactElement | null => {
  const isTagChange = item.entity === "tag" || item.entity === "tagFailure";
  const { data: problem, isLoading } = useLocalQueryWith(
    { enabled: isTagChange },
    getTagProblem,
    item.entityId,
  );
  if (isLoading) return null;

  // One tag can have two blocked items, and its card resolves one of them at a time.
  const isTagProblem =
    item.state === "conflict" || (problem?.kind === "refused" && problem.entryId === item.id);
  return isTagChange && isTagProblem ? (
    <TagConflictCard tagId={item.entityId} />
  ) : (
    <FailedItemCard item={item} />
  );
};
