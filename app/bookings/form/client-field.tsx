import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { classifySearchText } from "@/app/clients/classify-search-text";
import { PhoneField } from "@/components/form/phone-field";
import { EmailField, TextField } from "@/components/form/text-field";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import { useMembership } from "@/hooks/use-account";
import type { Client } from "@/shared/schemas/client";
import type { BookingFormValues } from "./booking-form-schema";
import { ClientSearch } from "./client-search";

/** Chooses between a walk-in, an existing client and a new one. */
export function ClientField(): ReactNode {
  const { country } = useMembership().business;
  const { control, resetField, setValue, setFocus } = useFormContext<BookingFormValues>();
  const { value: kind, onChange: setKind } = useController({ control, name: "client.kind" }).field;
  const { value: existing, onChange: setExisting } = useController({ control, name: "client.existing" }).field;
  const changeAction = { label: "Change", accessibilityLabel: "Change client", onPress: clearClient };

  function clearClient(): void {
    resetField("client.searchText");
    setKind("walkIn");
  }

  function selectClient({ id, name }: Client): void {
    setExisting({ id, name });
    setKind("existing");
  }

  function startNewClient(searchText: string): void {
    if (searchText) setValue(`client.${classifySearchText(searchText)}`, searchText);
    setKind("new");
  }

  if (kind === "walkIn") return <ClientSearch onSelect={selectClient} onAdd={startNewClient} />;
  if (kind === "existing") {
    return (
      <ListGroup>
        <ListRow
          leading={<Avatar name={existing.name} />}
          title={existing.name}
          trailing={<Button variant="text" size="inline" {...changeAction} />}
        />
      </ListGroup>
    );
  }
  return (
    <Card>
      <SectionTitle title="New client" action={changeAction} />
      <TextField
        control={control}
        name="client.name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("client.phone")}
      />
      <PhoneField control={control} name="client.phone" label="Phone (optional)" autoComplete="off" country={country} />
      <EmailField
        control={control}
        name="client.email"
        label="Email (optional)"
        hint="For confirmations and reminders."
        autoComplete="off"
      />
    </Card>
  );
}
