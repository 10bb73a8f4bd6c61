import { expect, it } from "vitest";
import { isPhoneSearchText, normalizeSearchText } from "./search-text";

it.each([
  ["  Zoë   O’Dwyer ", "zoe odwyer"],
  ["Zoe\u0308 O'Dwyer", "zoe odwyer"],
  ["Søren Weiß", "soren weiss"],
  ["İlker Işık", "ilker isik"],
  ["Nguyễn Đức", "nguyen duc"],
  ["ΝΊΚΟΣ", "νικοσ"],
  ["مُحَمَّد", "محمد"],
  ["Ｍｉａ", "mia"],
  ["\u202aMia\u202c", "mia"],
  ["李", "李"],
])("normalizeSearchText converts %j to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each([
  ["+44 (0)20 7946-0123", true],
  ["0123", true],
  ["+", false],
  ["Room 12", false],
])("isPhoneSearchText(%j) returns %s", (text, expected) => {
  expect(isPhoneSearchText(text)).toBe(expected);
});
