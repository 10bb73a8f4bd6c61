import type { ReactNode } from "react";
import type { QueryState } from "./query-content";
import { Notice } from "./ui/notice";
import { Skeleton } from "./ui/skeleton";

interface QuerySectionProps<Data> {
  query: QueryState<Data>;
  /** `SkeletonBlock`s in the shape of the content. */
  skeleton: ReactNode;
  /** Names what failed to load. */
  errorMessage: string;
  children: (data: Data) => ReactNode;
}

/** As `QueryContent`, for one part of a screen: its error is a notice, so the other parts stay in view. */
export function QuerySection<Data>({ query, skeleton, errorMessage, children }: QuerySectionProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error) return <Skeleton>{skeleton}</Skeleton>;
  return <Notice tone="warning" message={errorMessage} action={{ label: "Retry", onPress: query.refetch }} />;
}
