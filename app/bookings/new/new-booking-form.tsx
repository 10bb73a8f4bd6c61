import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import type { StackParamList } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { useMembership } from "@/hooks/use-account";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { formatPriceInput } from "@/lib/format/price";
import { formatTime } from "@/lib/format/time";
import { buildPriceTextSchema } from "@/lib/forms/price-text-schema";
import { formatCount } from "@/shared/format/count";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { durationMinSchema, type Service } from "@/shared/schemas/service";
import type { StaffMember } from "@/shared/schemas/staff";
import { ClientField } from "../form/client-field";
import { SEARCH_RESULTS_MARGIN } from "../form/client-search";
import { SlotChips } from "../slot-chips";
import { BookingOptions } from "./booking-options";
import { FreeTimes } from "./free-times";
import { NewBookingHeader } from "./new-booking-header";
import { buildNewBookingSchema, buildNewBookingValues } from "./new-booking-schema";
import { RebookingChips } from "./rebooking-chips";
import { ServiceOptionList } from "./service-option-list";
import { useBookingCreation } from "./use-booking-creation";
import { useNewBookingSlot } from "./use-new-booking-slot";
import { useSeriesPlan } from "./use-series-plan";
import { useSlotConflicts } from "./use-slot-conflicts";

interface NewBookingFormProps {
  params: StackParamList["NewBooking"];
  /** Must not be empty. */
  services: Service[];
  staffMembers: StaffMember[];
}

function findShortestService(services: Service[]): Service {
  return services.reduce((shortest, service) => (service.durationMin < shortest.durationMin ? service : shortest));
}

/** Returns `service` with the entered duration and price, as far as they are valid. */
function applyOverrides(service: Service, durationMin: number, priceText: string): Service {
  return {
    ...service,
    durationMin: durationMinSchema.safeParse(durationMin).data ?? service.durationMin,
    priceMinor: buildPriceTextSchema(service.currency).safeParse(priceText).data ?? service.priceMinor,
  };
}

export function NewBookingForm({ params, services, staffMembers }: NewBookingFormProps): ReactNode {
  const { timeZone, currency, country } = useMembership().business;
  const submitBooking = useBookingCreation();
  const [serviceId, setServiceId] = useState(params.serviceId);
  const selectedService = services.length === 1 ? services[0] : services.find(({ id }) => id === serviceId);
  // Until a service is selected, a time counts as free if any service fits.
  const baseService = selectedService ?? findShortestService(services);

  const form = useForm({
    resolver: zodResolver(buildNewBookingSchema(currency, country)),
    defaultValues: buildNewBookingValues(baseService, params.client),
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const [durationMin, priceText, recurrenceValues] = useWatch({
    control: form.control,
    name: ["durationMin", "priceMinor", "recurrence"],
  });
  // `selectService` marks no field as dirty, so selecting a service alone does not enable the guard.
  useUnsavedChangesGuard({ isDirty: Object.keys(dirtyFields).length > 0, isSubmitting });

  const service = applyOverrides(baseService, durationMin, priceText);
  const { slot, isStartProposed, isProposalPending, changeSlot } = useNewBookingSlot(params, service);
  const seriesPlan = useSeriesPlan(recurrenceValues, service, slot);
  const isPreviewPending = seriesPlan !== null && !seriesPlan.visitsQuery.currentData;
  const isInitialSlot = slot.startAt === params.startAt && slot.staffId === params.staffId;
  const findConflict = useSlotConflicts(slot);
  const isOverlapping = selectedService !== undefined && findConflict(service)?.code === "slot_taken";

  function selectService(nextService: Service): void {
    setServiceId(nextService.id);
    form.setValue("durationMin", nextService.durationMin);
    form.setValue("priceMinor", formatPriceInput(nextService.priceMinor, currency));
    form.clearErrors(["durationMin", "priceMinor"]);
  }

  function getSubmitLabel(): string {
    if (!selectedService) return "Choose a service";
    if (!recurrenceValues.isEnabled) return `Book ${formatTime(slot.startAt, timeZone)}`;
    return seriesPlan && !isPreviewPending
      ? `Book ${formatCount(seriesPlan.includedStarts.length, "visit")}`
      : "Book visits";
  }

  const submit = createSubmitHandler(form, ({ client, recurrence, ...details }) => {
    // A proposed slot must not move before a retry, which has to send the same body.
    changeSlot(slot);
    return submitBooking({ ...slot, ...client, ...details, serviceId: service.id }, seriesPlan);
  });

  return (
    <FormProvider {...form}>
      <Screen
        focusedFieldMargin={SEARCH_RESULTS_MARGIN}
        header={<NewBookingHeader timeOffParams={slot} />}
        footer={
          <Button
            label={getSubmitLabel()}
            requiresNetwork
            isDisabled={!selectedService || isProposalPending || isPreviewPending}
            isPending={isSubmitting}
            onPress={submit}
          />
        }
      >
        <SlotChips slot={slot} booking={service} staffMembers={staffMembers} onChange={changeSlot} />
        {params.previousStartAt !== undefined && (
          <RebookingChips
            previousStartAt={params.previousStartAt}
            selectedStartAt={slot.startAt}
            onSelect={(startAt) => changeSlot({ startAt })}
          />
        )}
        {(!isInitialSlot || isOverlapping) && (
          <FreeTimes service={service} slot={slot} staffMembers={staffMembers} onSelect={changeSlot} />
        )}
        <SectionLabel label="Service" />
        <ServiceOptionList
          services={services}
          selectedService={selectedService && service}
          slot={slot}
          isStartProposed={isStartProposed}
          findConflict={findConflict}
          onSelect={selectService}
        />
        <SectionLabel label="Client" />
        <ClientField />
        {selectedService && (
          <>
            <SectionLabel label="Options" />
            <BookingOptions
              service={selectedService}
              startDate={toLocalDate(Date.parse(slot.startAt), timeZone)}
              seriesPlan={seriesPlan}
            />
          </>
        )}
      </Screen>
    </FormProvider>
  );
}
