import type { List } from "@/shared/schemas/common";

/** Null requests the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of an endpoint that returns a `List`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: List<unknown>): Cursor => lastPage.nextCursor,
};
