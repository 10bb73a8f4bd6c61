import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { FormHeader } from "@/components/form/form-header";
import { PhoneField } from "@/components/form/phone-field";
import { EmailField, TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { useConfirm } from "@/hooks/use-confirm";
import { useCreateClientMutation, useUpdateClientMutation } from "@/lib/api/clients";
import type { PickedContact } from "@/lib/device/contact-picker";
import { formatList } from "@/lib/format/list";
import { buildOptionalPhoneSchema } from "@/lib/forms/phone-schema";
import { pickDirtyValues } from "@/lib/forms/pick-dirty-values";
import { createClientSchema } from "@/shared/schemas/client";
import { buildExistingClientValues, buildNewClientValues } from "./client-form-values";
import { ContactImportButton } from "./contact-import-button";
import { ContactValueChips } from "./contact-value-chips";
import { DuplicateWarning } from "./duplicate-warning";
import { useDuplicateClients } from "./use-duplicate-clients";

export function ClientFormScreen({ navigation, route }: ScreenProps<"ClientForm">): ReactNode {
  const { client, searchText, focusedField } = route.params;
  const { id: businessId, country } = useMembership().business;
  const confirm = useConfirm();
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const [contact, setContact] = useState<PickedContact>();

  const form = useForm({
    resolver: zodResolver(createClientSchema.extend({ phone: buildOptionalPhoneSchema(country) })),
    defaultValues: client ? buildExistingClientValues(client, country) : buildNewClientValues(searchText),
  });
  const { control, formState } = form;
  const { isDirty, isSubmitting, isSubmitted, dirtyFields } = formState;
  const [name, phone, email] = useWatch({ control, name: ["name", "phone", "email"] });
  const duplicates = useDuplicateClients({ name, phone: phone ?? "", email: email ?? "" }, { skip: Boolean(client) });

  /** Asks again on saving, because the keyboard can cover the warning. */
  function confirmDuplicate(): Promise<boolean> {
    const duplicateNames = formatList(duplicates.map((duplicate) => duplicate.name));
    return confirm({
      title: "This may be a duplicate",
      message: `You already have ${duplicateNames} with the same name, phone or email.`,
      confirmLabel: "Add anyway",
      cancelLabel: "Check first",
    });
  }

  const submit = createSubmitHandler(form, async (values) => {
    if (client) {
      // Only edited fields are sent, so that a colleague's change to another field is kept.
      const changes = pickDirtyValues(values, dirtyFields);
      await updateClient({ ...changes, clientId: client.id }).unwrap();
      goBackIfFocused(navigation);
    } else if (duplicates.length === 0 || (await confirmDuplicate())) {
      const { id } = await createClient({ ...values, businessId }).unwrap();
      if (navigation.isFocused()) navigation.replace("ClientProfile", { clientId: id });
    }
  });

  function setField(fieldName: "name" | "phone" | "email", value = ""): void {
    form.setValue(fieldName, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function applyContact(pickedContact: PickedContact): void {
    setContact(pickedContact);
    setField("name", pickedContact.name);
    setField("phone", pickedContact.phones[0]);
    setField("email", pickedContact.emails[0]);
  }

  // Autofill is off because it would suggest the user's own name, number and address.
  return (
    <Screen
      header={
        <FormHeader
          title={client ? "Edit client" : "New client"}
          formState={{ isDirty, isSubmitting }}
          onSave={submit}
        />
      }
    >
      {!client && <ContactImportButton onPick={applyContact} />}
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("phone")}
        />
        <PhoneField
          control={control}
          name="phone"
          label="Phone (optional)"
          country={country}
          autoFocus={focusedField === "phone"}
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("email")}
        />
        <ContactValueChips
          values={contact?.phones}
          selectedValue={phone}
          onSelect={(value) => setField("phone", value)}
        />
        <EmailField
          control={control}
          name="email"
          label="Email (optional)"
          hint={
            client?.userId ? "Messages go to the address of their Dayleaf account." : "For confirmations and reminders."
          }
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("note")}
        />
        <ContactValueChips
          values={contact?.emails}
          selectedValue={email}
          onSelect={(value) => setField("email", value)}
        />
      </Card>
      <DuplicateWarning duplicates={duplicates} />
      <Card>
        <TextField
          control={control}
          name="note"
          label="Private note (optional)"
          placeholder="Preferences, allergies, anything to remember"
          hint="Clients never see this. You see it on each booking."
          autoFocus={focusedField === "note"}
          multiline
        />
      </Card>
    </Screen>
  );
}
