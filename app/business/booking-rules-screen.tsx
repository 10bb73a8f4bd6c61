import type { ReactNode } from "react";
import { FormHeader } from "@/components/form/form-header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { BookingRulesFields } from "./booking-rules-fields";
import { useEditBusinessForm } from "./use-edit-business-form";

export function BookingRulesScreen(): ReactNode {
  const { form, submit } = useEditBusinessForm();
  return (
    <Screen header={<FormHeader title="Booking rules" formState={form.formState} onSave={submit} />}>
      <BookingRulesFields form={form} />
      <Notice message="These rules are for clients. In your calendar you can book, move or cancel at any time." />
    </Screen>
  );
}
