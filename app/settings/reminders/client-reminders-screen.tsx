import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { FormHeader } from "@/components/form/form-header";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useMembership } from "@/hooks/use-account";
import { useUpdateBusinessMutation } from "@/lib/api/businesses";
import { OffsetPicker } from "./offset-picker";

export function ClientRemindersScreen({ navigation }: ScreenProps<"ClientReminders">): ReactNode {
  const { business } = useMembership();
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useForm({ defaultValues: { reminderOffsetsMin: business.reminderOffsetsMin } });
  const { value: offsetsMin, onChange } = useController({ control: form.control, name: "reminderOffsetsMin" }).field;

  const submit = createSubmitHandler(form, async (values) => {
    await updateBusiness({ ...values, businessId: business.id }).unwrap();
    goBackIfFocused(navigation);
  });

  return (
    <Screen header={<FormHeader title="Client reminders" formState={form.formState} onSave={submit} />}>
      <Text color="textSecondary">When should we remind your clients?</Text>
      <OffsetPicker offsetsMin={offsetsMin} onChange={onChange} />
      <SectionLabel label="How they arrive" />
      <ListGroup>
        <ListRow
          icon="notifications"
          title="Clients with the app"
          subtitle="A notification or an email. They can choose their own times instead."
        />
        <ListRow icon="mail" title="Clients with an email address" subtitle="An email, sent for you." />
        <ListRow
          icon="sms"
          title="Clients with only a phone number"
          subtitle="One text, which you send yourself from “Texts to send”."
        />
      </ListGroup>
    </Screen>
  );
}
