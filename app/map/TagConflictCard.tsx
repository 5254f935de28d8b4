import type { ReactElement } from "react";

import { ErrorState } from "@/src/components/ErrorState";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getTagProblem } from "@/src/services/tagConflicts";

import { DuplicateNumberCard } from "./conflicts/DuplicateNumberCard";
import { RefusedChangeCard } from "./conflicts/RefusedChangeCard";
import { StaleEditCard } from "./conflicts/StaleEditCard";

/** Lets the user resolve a tag change that the server did not accept. Renders nothing if there is none. */
export const TagConflictCard = ({ tagId }: { tagId: string }): ReactElement | null => {
  const { data: problem, error, refetch } = useLocalQuery(getTagProblem, tagId);
  switch (problem?.kind) {
    case "stale":
      return <StaleEditCard tagId={tagId} problem={problem} />;
    case "duplicate":
      return <DuplicateNumberCard tagId={tagId} problem={problem} />;
    case "refused":
      return <RefusedChangeCard tagId={tagId} problem={problem} />;
    case undefined:
      return error ? <ErrorState error={error} onRetry={() => refetch()} /> : null;
  }
};
