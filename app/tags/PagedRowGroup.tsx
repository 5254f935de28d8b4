import type { ReactElement } from "react";

import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";

interface PagedRowGroupProps<Item> {
  /** One more than `rowCount` is enough to show that there are more. */
  items: readonly Item[];
  rowCount: number;
  renderRow: (item: Item) => ReactElement;
  moreLabel: string;
  onShowMore: () => void;
}

/** A list inside a scroll view, where it cannot be virtualized. */
export const PagedRowGroup = <Item,>({
  items,
  rowCount,
  renderRow,
  moreLabel,
  onShowMore,
}: PagedRowGroupProps<Item>): ReactElement => (
  <>
    {items.length > 0 && <RowGroup>{items.slice(0, rowCount).map(renderRow)}</RowGroup>}
    {items.length > rowCount && <Button variant="text" label={moreLabel} onPress={onShowMore} />}
  </>
);
