import { useState, type ReactNode } from "react";
import { Button } from "./button";
import { ListGroup } from "./list-group";

const ROW_COUNT_INCREMENT = 20;

interface ExpandableListGroupProps<Item> {
  items: Item[];
  initialRowCount: number;
  renderRow: (item: Item) => ReactNode;
  /** A first row that introduces the items. */
  headerRow?: ReactNode;
}

/** A `ListGroup` of the first items, with a button that shows more. */
export function ExpandableListGroup<Item>({
  items,
  initialRowCount,
  renderRow,
  headerRow,
}: ExpandableListGroupProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const addedRowCount = Math.min(ROW_COUNT_INCREMENT, items.length - rowCount);
  return (
    <ListGroup>
      {headerRow}
      {items.slice(0, rowCount).map(renderRow)}
      {addedRowCount > 0 && (
        <Button
          label={`Show ${addedRowCount} more`}
          variant="text"
          size="compact"
          onPress={() => setRowCount(rowCount + addedRowCount)}
        />
      )}
    </ListGroup>
  );
}
