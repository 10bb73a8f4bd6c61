import type { ReactNode } from "react";
import type { QueryState } from "@/components/query-content";
import { QuerySection } from "@/components/query-section";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, type RowContentProps } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import { SkeletonRows } from "@/components/ui/skeleton";
import type { List } from "@/shared/schemas/common";

interface EntryListSectionProps<Entry> {
  title: string;
  query: QueryState<List<Entry>>;
  /** Replaces an empty list. Pressing it calls `onAdd`. */
  emptyRow: RowContentProps;
  onAdd: () => void;
  renderRow: (entry: Entry) => ReactNode;
}

/** A titled list with an Add button. Its loading, error and empty states are each one row high. */
export function EntryListSection<Entry>({
  title,
  query,
  emptyRow,
  onAdd,
  renderRow,
}: EntryListSectionProps<Entry>): ReactNode {
  return (
    <>
      <SectionTitle
        title={title}
        action={{
          label: "Add",
          accessibilityLabel: `Add ${title.toLowerCase()}`,
          requiresNetwork: true,
          onPress: onAdd,
        }}
      />
      <QuerySection query={query} errorMessage={`${title} didn’t load.`} skeleton={<SkeletonRows rowCount={1} />}>
        {({ items }) => (
          <ListGroup>
            {items.length > 0 ? items.map(renderRow) : <ListRow {...emptyRow} tone="neutral" onPress={onAdd} />}
          </ListGroup>
        )}
      </QuerySection>
    </>
  );
}
