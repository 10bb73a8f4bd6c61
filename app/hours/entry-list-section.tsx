import type { ReactNode } from "react";
import type { QueryState } from "@/components/query-content";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, type RowContentProps } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SectionTitle } from "@/components/ui/section-title";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api/api-error";
import type { List } from "@/shared/schemas/common";

interface EntryListSectionProps<Entry> {
  title: string;
  query: QueryState<List<Entry>>;
  /** Replaces an empty list. Pressing it calls `onAdd`. */
  emptyRow: RowContentProps;
  onAdd: () => void;
  renderRow: (entry: Entry) => ReactNode;
}

function EntryList<Entry>({ query, emptyRow, onAdd, renderRow }: EntryListSectionProps<Entry>): ReactNode {
  const entries = query.currentData?.items;
  if (entries) {
    return (
      <ListGroup>
        {entries.length > 0 ? entries.map(renderRow) : <ListRow {...emptyRow} tone="neutral" onPress={onAdd} />}
      </ListGroup>
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="warning"
        icon="error-outline"
        message={getErrorMessage(query.error)}
        action={{ label: "Retry", onPress: query.refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonRows rowCount={1} />
    </Skeleton>
  );
}

/** A titled list under the weekly grid. Its loading, error and empty states are each one row high. */
export function EntryListSection<Entry>(props: EntryListSectionProps<Entry>): ReactNode {
  const { title, onAdd } = props;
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
      <EntryList {...props} />
    </>
  );
}
