import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { useMembership } from "@/hooks/use-account";
import { useUpdateBusinessMutation } from "@/lib/api/businesses";
import { formatPhone } from "@/lib/format/phone";
import { pickDirtyValues } from "@/lib/forms/pick-dirty-values";
import type { createBusinessSchema, CreateBusinessInput } from "@/shared/schemas/business";
import { buildBusinessFormSchema } from "./business-form-schema";

export type BusinessForm = UseFormReturn<z.input<typeof createBusinessSchema>, unknown, CreateBusinessInput>;

/** A form over the current business. Submitting saves the fields that the user changed and closes the screen. */
export function useEditBusinessForm(): { form: BusinessForm; submit: () => Promise<void> } {
  const navigation = useNavigation();
  const { business } = useMembership();
  const [updateBusiness] = useUpdateBusinessMutation();
  const phone = formatPhone(business.phone, business.country);
  const form = useForm({
    resolver: zodResolver(buildBusinessFormSchema(phone)),
    defaultValues: { ...business, phone },
  });
  const { dirtyFields } = form.formState;

  const submit = createSubmitHandler(form, async (values) => {
    // Resending an unchanged national number would give it the calling code of a newly chosen country.
    const changes = pickDirtyValues(values, dirtyFields);
    await updateBusiness({ ...changes, businessId: business.id }).unwrap();
    goBackIfFocused(navigation);
  });
  return { form, submit };
}
