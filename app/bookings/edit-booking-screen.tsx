import { zodResolver } from "@hookform/resolvers/zod";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useState, type ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { BookingRow } from "@/components/booking-row";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { FormHeader } from "@/components/form/form-header";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { SwitchRow } from "@/components/ui/switch";
import { useMembership } from "@/hooks/use-account";
import { isApiError } from "@/lib/api/api-error";
import { formatPriceInput } from "@/lib/format/price";
import { formatCount } from "@/shared/format/count";
import { BookedServiceFields } from "./form/booked-service-fields";
import { buildBookingFormSchema, buildClientValues, getChosenClientName } from "./form/booking-form-schema";
import { ClientField } from "./form/client-field";
import { SEARCH_RESULTS_MARGIN } from "./form/client-search";
import { NotifyClientField } from "./form/notify-client-field";
import { useBookingUpdate } from "./use-booking-update";
import { useFollowingVisits } from "./use-series-visits";

export function EditBookingScreen({ navigation, route }: ScreenProps<"EditBooking">): ReactNode {
  const { booking } = route.params;
  const { currency, serviceId } = booking;
  const { country } = useMembership().business;
  const { saveChanges, repriceFollowing } = useBookingUpdate(booking);
  const laterVisitCount = useFollowingVisits(booking).filter((visit) => visit.serviceId === serviceId).length;
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const durationMin = differenceInMinutes(booking.endAt, booking.startAt);

  const form = useForm({
    resolver: zodResolver(buildBookingFormSchema(currency, country).and(z.object({ serviceId: z.string() }))),
    defaultValues: {
      client: buildClientValues(),
      serviceId,
      durationMin,
      priceMinor: formatPriceInput(booking.priceMinor, currency),
      staffNote: booking.staffNote ?? "",
      notifyClient: true,
    },
  });
  const [clientValues, nextServiceId, nextDurationMin] = useWatch({
    control: form.control,
    name: ["client", "serviceId", "durationMin"],
  });
  const clientName = booking.clientId ? booking.clientName : getChosenClientName(clientValues);
  // A changed price or private note sends no message.
  const affectsClient = booking.clientId === null || nextServiceId !== serviceId || nextDurationMin !== durationMin;
  const isPriceEdited = form.formState.dirtyFields.priceMinor === true;
  const canRepriceFollowing = isPriceEdited && laterVisitCount > 0 && nextServiceId === serviceId;
  const sendChanges = canRepriceFollowing && includesFollowing ? repriceFollowing : saveChanges;

  const submit = createSubmitHandler(form, async ({ client, ...details }) => {
    try {
      const savedBooking = await sendChanges({ ...client, ...details });
      if (savedBooking) goBackIfFocused(navigation);
    } catch (error) {
      if (!isApiError(error, "slot_taken")) throw error;
      form.setError("durationMin", { message: "That runs into the next booking. Choose a shorter duration." });
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<FormHeader title="Edit booking" formState={form.formState} onSave={submit} />}
        focusedFieldMargin={SEARCH_RESULTS_MARGIN}
      >
        <ListGroup>
          <BookingRow booking={booking} />
        </ListGroup>
        {booking.clientId === null && (
          <>
            <SectionLabel label="Client" />
            <ClientField />
          </>
        )}
        <SectionLabel label={booking.seriesId ? "This visit" : "This booking"} />
        <Card>
          <BookedServiceFields
            booking={booking}
            priceOptions={
              canRepriceFollowing && (
                <SwitchRow
                  title="Same price for later visits"
                  subtitle={`${formatCount(laterVisitCount, "more visit")} booked`}
                  isOn={includesFollowing}
                  onChange={setIncludesFollowing}
                />
              )
            }
          />
        </Card>
        {clientName !== null && affectsClient && (
          <ListGroup>
            <NotifyClientField clientName={clientName} bookedClientId={booking.clientId} />
          </ListGroup>
        )}
      </Screen>
    </FormProvider>
  );
}
