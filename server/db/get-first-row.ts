/** Returns the row of a statement that always yields one, such as an insert with `returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("expected at least 1 row, received 0");
  return row;
}
