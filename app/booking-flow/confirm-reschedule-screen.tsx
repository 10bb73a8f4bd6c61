import type { ReactNode } from "react";
import { AppointmentSummary } from "@/app/appointments/appointment-summary";
import { describeChangeDeadline, getStartDate } from "@/app/appointments/appointment-text";
import { DateTile } from "@/app/appointments/date-tile";
import { useAppointmentTimeLabel } from "@/app/appointments/use-appointment-time-label";
import type { ScreenProps } from "@/app/navigation/stack";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { showErrorToast } from "@/components/ui/toast";
import { useNowMs } from "@/hooks/use-now";
import { useReloadPrompt } from "@/hooks/use-reload-prompt";
import { useUpdateBookingMutation } from "@/lib/api/bookings";
import { getShortName } from "@/shared/format/name";
import { ConfirmFooter } from "./confirm-footer";
import { describeRejection } from "./describe-rejection";
import { StepHeader } from "./step-header";
import { useConfirmStepNavigation } from "./use-confirm-step-navigation";

export function ConfirmRescheduleScreen({ navigation, route }: ScreenProps<"ConfirmReschedule">): ReactNode {
  const { appointment, slot } = route.params;
  const { id: bookingId, version, business } = appointment;
  const nowMs = useNowMs();
  const currentTimeLabel = useAppointmentTimeLabel(appointment);
  const confirmReload = useReloadPrompt("appointment");
  const { showSuccess, showSlotTaken } = useConfirmStepNavigation(business);
  const [updateBooking, update] = useUpdateBookingMutation();

  const rejection = describeRejection(update.error, business);
  const durationMs = Date.parse(appointment.endAt) - Date.parse(appointment.startAt);
  const preview = { ...appointment, ...slot, endAt: new Date(Date.parse(slot.startAt) + durationMs).toISOString() };

  async function offerReload(): Promise<void> {
    if (!(await confirmReload())) return;
    navigation.popToTop();
    navigation.navigate("Appointment", { bookingId });
  }

  async function moveAppointment(): Promise<void> {
    const { startAt, staffId } = slot;
    const { data: booking, error } = await updateBooking({ bookingId, version, startAt, staffId });
    if (booking) return showSuccess(booking, "rescheduled");
    if (error.code === "slot_taken") return showSlotTaken(startAt);
    if (error.code === "stale") return offerReload();
    if (!describeRejection(error, business)) showErrorToast(error);
  }

  return (
    <Screen
      header={<StepHeader title="Confirm" flow="reschedule" stepNumber={2} />}
      offlineMessage="Reconnect to confirm."
      footer={
        <ConfirmFooter
          label="Confirm new time"
          business={business}
          rejection={rejection}
          isPending={update.isLoading}
          onPress={moveAppointment}
        />
      }
    >
      <SectionLabel label="From" />
      <ListGroup>
        <ListRow
          leading={<DateTile date={getStartDate(appointment)} variant="past" />}
          title={currentTimeLabel}
          subtitle={`with ${getShortName(appointment.staffName)}`}
        />
      </ListGroup>
      <SectionLabel label="To" />
      <AppointmentSummary appointment={preview} />
      {!rejection && <Notice message={describeChangeDeadline(preview, nowMs)} />}
    </Screen>
  );
}
