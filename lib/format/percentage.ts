/** Returns `72%`, or a dash if `total` is 0. The result is at most `100%`. */
export function formatPercentage(part: number, total: number): string {
  if (total === 0) return "–";
  const percentage = Math.min(Math.round((part / total) * 100), 100);
  return percentage === 0 && part > 0 ? "<1%" : `${percentage}%`;
}
