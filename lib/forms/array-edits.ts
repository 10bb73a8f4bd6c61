export function replaceItem<Item>(items: Item[], index: number, newItem: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? newItem : item));
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Returns `items` without `toggledItem` if it is among them, and else with it appended. */
export function toggleItem<Item>(items: Item[], toggledItem: Item): Item[] {
  return items.includes(toggledItem) ? items.filter((item) => item !== toggledItem) : [...items, toggledItem];
}
