import type { ReactElement } from "react";

import { ListRow } from "@/src/components/ListRow";

import { TagRow } from "./TagRow";
import { useTagDetail } from "./useTagQueries";

interface TagRowByIdProps {
  tagId: string;
  /** Shown until the tag has loaded, and when it is not on the device. */
  number: string;
  onPress: () => void;
}

export const TagRowById = ({ tagId, number, onPress }: TagRowByIdProps): ReactElement => {
  const { data: detail } = useTagDetail(tagId);
  if (!detail) return <ListRow title={number} />;
  return <TagRow tag={{ ...detail.tag, ...detail }} onPress={onPress} />;
};
