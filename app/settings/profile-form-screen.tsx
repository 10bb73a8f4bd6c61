import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { FormHeader } from "@/components/form/form-header";
import { PhoneField } from "@/components/form/phone-field";
import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useUpdateUserMutation } from "@/lib/api/account";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatPhone } from "@/lib/format/phone";
import { buildOptionalPhoneSchema } from "@/lib/forms/phone-schema";
import { updateUserSchema } from "@/shared/schemas/user";

const profileFormSchema = updateUserSchema
  .pick({ name: true })
  .extend({ phone: buildOptionalPhoneSchema(DEVICE_LOCALE.country) })
  .required();

export function ProfileFormScreen({ navigation }: ScreenProps<"ProfileForm">): ReactNode {
  const { user } = useAccount();
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { name: user.name, phone: user.phone ? formatPhone(user.phone, DEVICE_LOCALE.country) : "" },
  });

  const submit = createSubmitHandler(form, async (values) => {
    // A phone's region can be one without a calling code, such as 001 (World), which the API would reject.
    const phoneCountry = updateUserSchema.shape.phoneCountry.safeParse(DEVICE_LOCALE.country).data;
    await updateUser({ ...values, phoneCountry }).unwrap();
    goBackIfFocused(navigation);
  });

  return (
    <Screen header={<FormHeader title="Your profile" formState={form.formState} onSave={submit} />}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("phone")}
        />
        <PhoneField
          control={form.control}
          name="phone"
          label="Phone (optional)"
          hint="The places you book with see it, so they can reach you."
          country={DEVICE_LOCALE.country}
          autoComplete="tel"
          onSubmitEditing={submit}
        />
      </Card>
      <Card>
        <Field label="Email" hint="You sign in with this address, and confirmations go to it.">
          <Text variant="bodyStrong" selectable>
            {user.email}
          </Text>
        </Field>
      </Card>
    </Screen>
  );
}
