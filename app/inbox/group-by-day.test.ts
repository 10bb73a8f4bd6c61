import { expect, it } from "vitest";
import { groupByDay } from "./group-by-day";

it("starts a group with a heading at each new day", () => {
  const items = [
    { id: "a", date: "2027-03-08" },
    { id: "b", date: "2027-03-08" },
    { id: "c", date: "2027-03-07" },
  ];

  expect(groupByDay(items, ({ date }) => date)).toMatchObject([
    { type: "heading", date: "2027-03-08" },
    { key: "a", isFirst: true, isLast: false },
    { key: "b", isFirst: false, isLast: true },
    { type: "heading", date: "2027-03-07" },
    { key: "c", isFirst: true, isLast: true },
  ]);
});
