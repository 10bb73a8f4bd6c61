/** Returns `a`, `a and b` or `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(labels: string[]): string {
  if (labels.length < 2) return labels.join("");
  return `${labels.slice(0, -1).join(", ")} and ${labels.at(-1)}`;
}
