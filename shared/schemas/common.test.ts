import { describe, expect, it } from "vitest";
import { emailSchema, nameSchema } from "./common";

describe("emailSchema", () => {
  it.each(["o'dwyer@example.ie", "hair&beauty@example.com", "info@müller.example", "mia@example.xn--p1ai"])(
    "accepts %s",
    (email) => {
      expect(emailSchema.parse(email)).toBe(email);
    },
  );

  it.each([" Mia@Example.com ", "\u202amia@example.com \u202c", "ｍｉａ＠example.com"])("normalizes %j", (text) => {
    expect(emailSchema.parse(text)).toBe("mia@example.com");
  });

  it.each([
    "mia@example",
    "mia..kranz@example.com",
    "mia kranz@example.com",
    "mia@example.com,tom@example.com",
    "Mia <mia@example.com>",
  ])("rejects %j", (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});

describe("nameSchema", () => {
  it.each(["李", "Zoë O'Dwyer", "علی\u200cرضا"])("keeps %j", (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  it("reads control characters as spaces", () => {
    expect(nameSchema.parse("Mia\u0085Kranz\u001b")).toBe("Mia Kranz");
  });

  it("rejects a name without a visible character", () => {
    expect(() => nameSchema.parse("\u200b")).toThrow("Enter a name");
  });
});
