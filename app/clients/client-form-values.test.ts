import { expect, it } from "vitest";
import { buildNewClientValues } from "./client-form-values";

it.each([
  ["émile roux", { name: "Émile Roux", phone: "", email: "" }],
  ["030 2312", { name: "", phone: "030 2312", email: "" }],
  ["mia@example.com", { name: "", phone: "", email: "mia@example.com" }],
])("buildNewClientValues puts the search text %j in the field that it resembles", (searchText, expected) => {
  expect(buildNewClientValues(searchText)).toMatchObject(expected);
});
