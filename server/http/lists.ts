import type { List } from "@/shared/schemas/common";

export const PAGE_SIZE = 50;

/** Wraps a complete list. */
export function toList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

/** Wraps the result of a query with a limit of `PAGE_SIZE + 1`. The cursor is the id of the page's last item. */
export function toPage<Item extends { id: string }>(items: Item[]): List<Item> {
  const lastItem = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
  return { items: items.slice(0, PAGE_SIZE), nextCursor: lastItem?.id ?? null };
}
