import { INVALID_PHONE_MESSAGE, parsePhone } from "@/shared/input/phone";
import { createBusinessSchema } from "@/shared/schemas/business";

/** Checks the phone number against the form's country. `savedPhoneText` is exempt, because it is not sent again. */
export function buildBusinessFormSchema(savedPhoneText?: string): typeof createBusinessSchema {
  return createBusinessSchema.refine(
    ({ phone, country }) => phone === savedPhoneText || parsePhone(phone, country) !== null,
    // Without `when`, zod skips the check while another field is missing.
    { path: ["phone"], message: INVALID_PHONE_MESSAGE, when: () => true },
  );
}
