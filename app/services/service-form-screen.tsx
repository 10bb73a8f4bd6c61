import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { useIsSolo } from "@/app/team/use-is-solo";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { FormHeader } from "@/components/form/form-header";
import { PresetField } from "@/components/form/preset-field";
import { PriceField } from "@/components/form/price-field";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SwitchRow } from "@/components/ui/switch";
import { useMembership } from "@/hooks/use-account";
import { useCreateServiceMutation, useUpdateServiceMutation } from "@/lib/api/services";
import { formatPriceInput } from "@/lib/format/price";
import { buildPriceTextSchema } from "@/lib/forms/price-text-schema";
import { formatDuration, formatOptionalDuration } from "@/shared/format/duration";
import { createServiceSchema } from "@/shared/schemas/service";
import { ServiceStaffList } from "./service-staff-list";
import { useServiceRemoval } from "./use-service-removal";

const NEW_SERVICE_VALUES = {
  name: "",
  description: "",
  priceMinor: "",
  durationMin: 30,
  bufferMin: 0,
  archived: false,
};

export function ServiceFormScreen({ navigation, route }: ScreenProps<"ServiceForm">): ReactNode {
  const { service } = route.params;
  const { business, staffId } = useMembership();
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const { isRemoving, removeService } = useServiceRemoval();
  const isSolo = useIsSolo();
  const hasStaffChoice = !isSolo || service?.staffIds.length === 0;

  const form = useForm({
    resolver: zodResolver(createServiceSchema.extend({ priceMinor: buildPriceTextSchema(business.currency) })),
    defaultValues: service
      ? { ...service, priceMinor: formatPriceInput(service.priceMinor, service.currency) }
      : { ...NEW_SERVICE_VALUES, staffIds: [staffId] },
  });
  const { control, formState } = form;
  const staffIds = useController({ control, name: "staffIds" });
  const archived = useController({ control, name: "archived" });

  const submit = createSubmitHandler(form, async (values) => {
    if (service) await updateService({ ...values, serviceId: service.id }).unwrap();
    else await createService({ ...values, businessId: business.id }).unwrap();
    goBackIfFocused(navigation);
  });

  return (
    <Screen
      header={
        <FormHeader
          title={service ? "Edit service" : "New service"}
          formState={{ isDirty: formState.isDirty && !isRemoving, isSubmitting: formState.isSubmitting }}
          onSave={submit}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("priceMinor")}
        />
        <PriceField
          control={control}
          name="priceMinor"
          label="Price"
          hint={service ? "Existing bookings keep their price." : "Enter 0 if it’s free."}
          currency={business.currency}
        />
        <TextField
          control={control}
          name="description"
          label="Description (optional)"
          placeholder="What it includes, shown to clients"
          multiline
        />
      </Card>
      <Card>
        <PresetField
          control={control}
          name="durationMin"
          label="Duration"
          presets={[15, 30, 45, 60, 90]}
          formatPreset={formatDuration}
          customUnit="minutes"
        />
        <PresetField
          control={control}
          name="bufferMin"
          label="Buffer after"
          hint="Time to get ready for the next client."
          presets={[0, 10, 15]}
          formatPreset={formatOptionalDuration}
          customUnit="minutes"
        />
      </Card>
      {hasStaffChoice && <ServiceStaffList staffIds={staffIds.field.value} onChange={staffIds.field.onChange} />}
      <FieldError message={staffIds.fieldState.error?.message} />
      {staffIds.field.value.length === 0 && (
        <Notice tone="warning" message="Clients won’t see this service until someone offers it." />
      )}
      {service && (
        <>
          <ListGroup>
            <SwitchRow
              icon="inventory-2"
              title="Archived"
              subtitle="Stops new bookings"
              isOn={archived.field.value ?? false}
              onChange={archived.field.onChange}
            />
          </ListGroup>
          <Button
            label="Delete service"
            variant="dangerText"
            requiresNetwork
            isPending={isRemoving}
            onPress={() => removeService(service)}
          />
        </>
      )}
    </Screen>
  );
}
