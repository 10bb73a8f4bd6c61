import { addMinutes } from "date-fns/addMinutes";
import type { ReactNode } from "react";
import { AppointmentSummary } from "@/app/appointments/appointment-summary";
import { describeChangeDeadline } from "@/app/appointments/appointment-text";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { PhoneField } from "@/components/form/phone-field";
import { TextField } from "@/components/form/text-field";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { useNowMs } from "@/hooks/use-now";
import { useUpdateUserMutation } from "@/lib/api/account";
import { isApiError } from "@/lib/api/api-error";
import { useCreateBookingMutation } from "@/lib/api/bookings";
import { ConfirmFooter } from "./confirm-footer";
import { describeRejection } from "./describe-rejection";
import { getProfileChanges } from "./get-profile-changes";
import { StepHeader } from "./step-header";
import { useBookingForm } from "./use-booking-form";
import { useConfirmStepNavigation } from "./use-confirm-step-navigation";

export function ConfirmBookingScreen({ route }: ScreenProps<"ConfirmBooking">): ReactNode {
  const { business, service, slot, idempotencyKey } = route.params;
  const { startAt, staffId, staffName } = slot;
  const { user } = useAccount();
  const nowMs = useNowMs();
  const form = useBookingForm(business, idempotencyKey);
  const { showSuccess, showSlotTaken, showServiceUnavailable } = useConfirmStepNavigation(business);
  const [createBooking, creation] = useCreateBookingMutation();
  const [updateUser] = useUpdateUserMutation();

  const rejection = describeRejection(creation.error, business);
  const preview = {
    business,
    serviceName: service.name,
    staffName,
    startAt,
    endAt: addMinutes(startAt, service.durationMin).toISOString(),
    priceMinor: service.priceMinor,
    currency: service.currency,
  };

  const submit = createSubmitHandler(form, async (values) => {
    const { data: booking, error } = await createBooking({
      ...values,
      serviceId: service.id,
      staffId,
      startAt,
      idempotencyKey,
    });
    if (booking) {
      const profileChanges = values.contact && getProfileChanges(user, values.contact, business.country);
      if (profileChanges) void updateUser(profileChanges);
      return showSuccess(booking, "booked");
    }
    const earlierBooking = isApiError(error, "idempotency_conflict") && error.details.bookings?.[0];
    if (earlierBooking) return showSuccess(earlierBooking, "alreadyBooked");
    if (isApiError(error, "slot_taken")) return showSlotTaken(startAt);
    if (isApiError(error, "not_found")) return showServiceUnavailable();
    if (!describeRejection(error, business)) throw error;
  });

  return (
    <Screen
      header={<StepHeader title="Confirm" flow="booking" stepNumber={3} />}
      offlineMessage="Reconnect to confirm."
      footer={
        <ConfirmFooter
          label="Confirm booking"
          business={business}
          rejection={rejection}
          isPending={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppointmentSummary appointment={preview} />
      <TextField
        control={form.control}
        name="contact.name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("contact.phone")}
      />
      <PhoneField
        control={form.control}
        name="contact.phone"
        label="Phone (optional)"
        country={business.country}
        autoComplete="tel"
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Anything they should know?"
        multiline
      />
      {!rejection && <Notice message={describeChangeDeadline(preview, nowMs)} />}
    </Screen>
  );
}
