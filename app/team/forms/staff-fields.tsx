import type { ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { PhoneField } from "@/components/form/phone-field";
import { EmailField, TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { useMembership } from "@/hooks/use-account";
import type { createStaffMemberSchema, CreateStaffMemberInput } from "@/shared/schemas/staff";
import { ColourSwatches } from "./colour-swatches";

export type StaffForm = UseFormReturn<z.input<typeof createStaffMemberSchema>, unknown, CreateStaffMemberInput>;

export function StaffIdentityFields({ form }: { form: StaffForm }): ReactNode {
  const colour = useController({ control: form.control, name: "colour" });
  return (
    <Card>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("title")}
      />
      <TextField
        control={form.control}
        name="title"
        label="Job title (optional)"
        placeholder="Shown to clients"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <Field label="Calendar colour" error={colour.fieldState.error?.message}>
        <ColourSwatches selectedColour={colour.field.value} onChange={colour.field.onChange} />
      </Field>
    </Card>
  );
}

export function StaffContactFields({ form, hasJoined }: { form: StaffForm; hasJoined: boolean }): ReactNode {
  const { country } = useMembership().business;
  return (
    <Card>
      <EmailField
        control={form.control}
        name="email"
        label="Email (optional)"
        placeholder="name@example.com"
        hint={
          hasJoined
            ? "For contact only. The sign-in address stays the same."
            : "We’ll send an invite here. Without one, you manage their calendar for them."
        }
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label="Phone (optional)"
        hint="Clients never see these details."
        country={country}
        autoComplete="off"
      />
    </Card>
  );
}
