/** Splits `items` into the fewest rows of at most `maxRowLength` items. Row lengths differ by at most one. */
export function splitIntoRows<Item>(items: readonly Item[], maxRowLength: number): Item[][] {
  if (items.length === 0) return [];
  const rowCount = Math.ceil(items.length / maxRowLength);
  const firstRowLength = Math.ceil(items.length / rowCount);
  return [items.slice(0, firstRowLength), ...splitIntoRows(items.slice(firstRowLength), maxRowLength)];
}
