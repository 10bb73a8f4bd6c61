import { expect, it } from "vitest";
import { buildBusinessFormSchema } from "./business-form-schema";

function getPhoneError(values: object, savedPhoneText?: string) {
  const { error } = buildBusinessFormSchema(savedPhoneText).safeParse(values);
  return error?.issues.find(({ path }) => path[0] === "phone")?.message;
}

it("reports an incomplete phone number while other fields are invalid", () => {
  expect(getPhoneError({ phone: "12", country: "US", email: "ana" })).toBe(
    "Enter a full phone number, with its area code",
  );
});

it("asks for a phone number that is empty", () => {
  expect(getPhoneError({ phone: "", country: "US" })).toBe("Enter a phone number");
});

it("accepts the saved phone number after the country has changed", () => {
  expect(getPhoneError({ phone: "030 23125001", country: "US" }, "030 23125001")).toBeUndefined();
});
