import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useAccount } from "@/hooks/use-account";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { formatPhone } from "@/lib/format/phone";
import { buildOptionalPhoneSchema } from "@/lib/forms/phone-schema";
import { selectBookingDraftValues, setBookingDraft } from "@/lib/store/booking-draft-slice";
import { contactSchema, createBookingSchema, type CreateBookingInput } from "@/shared/schemas/booking-input";
import type { Business } from "@/shared/schemas/business";

/** Returns the form of step 3, filled from the profile or from what was typed before going back to step 2. */
export function useBookingForm(
  business: Business,
  idempotencyKey: string,
): UseFormReturn<Pick<CreateBookingInput, "contact" | "note">> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { name, phone } = useAccount().user;
  const draftValues = useAppSelector((state) => selectBookingDraftValues(state, idempotencyKey));
  const contactFormSchema = contactSchema.extend({ phone: buildOptionalPhoneSchema(business.country) });
  const form = useForm({
    resolver: zodResolver(createBookingSchema.pick({ note: true }).extend({ contact: contactFormSchema.optional() })),
    defaultValues: draftValues ?? { contact: { name, phone: phone && formatPhone(phone, business.country) }, note: "" },
  });

  useEffect(() => {
    function saveDraft(): void {
      const { contact, note } = form.getValues();
      // The store freezes its values, and the form keeps writing to its own `contact` object.
      dispatch(setBookingDraft({ idempotencyKey, values: { contact: contact && { ...contact }, note } }));
    }
    return navigation.addListener("beforeRemove", saveDraft);
  }, [navigation, dispatch, form, idempotencyKey]);

  return form;
}
