import type { ReactNode } from "react";
import { ErrorState } from "./ui/error-state";
import { Skeleton, SkeletonRows } from "./ui/skeleton";

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** `SkeletonBlock`s in the shape of the content. Defaults to a list. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even if its last refetch failed. Without data it shows the error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows rowCount={4} />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error) return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  return <Skeleton>{skeleton}</Skeleton>;
}
