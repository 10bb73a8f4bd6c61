import type { LocalDate } from "@/shared/scheduling/local-date";

export type DayListEntry<Item> =
  | { type: "heading"; key: string; date: LocalDate }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Puts a heading before the first item of each day. `items` must be ordered by time. */
export function groupByDay<Item extends { id: string }>(
  items: Item[],
  getDate: (item: Item) => LocalDate,
): DayListEntry<Item>[] {
  const datedItems = items.map((item) => ({ item, date: getDate(item) }));
  return datedItems.flatMap(({ item, date }, index): DayListEntry<Item>[] => {
    const isFirst = date !== datedItems[index - 1]?.date;
    const isLast = date !== datedItems[index + 1]?.date;
    const entry = { type: "item", key: item.id, item, isFirst, isLast } as const;
    return isFirst ? [{ type: "heading", key: date, date }, entry] : [entry];
  });
}
