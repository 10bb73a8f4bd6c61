import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { useReloadPrompt } from "@/hooks/use-reload-prompt";
import { isApiError } from "@/lib/api/api-error";
import { useCancelBookingMutation } from "@/lib/api/bookings";
import type { Appointment } from "@/shared/schemas/booking";
import { formatAppointmentStart } from "./appointment-text";

interface ChangeAppointmentButtonsProps {
  appointment: Appointment;
  isDisabled: boolean;
  onReload: () => unknown;
}

export function ChangeAppointmentButtons({
  appointment,
  isDisabled,
  onReload,
}: ChangeAppointmentButtonsProps): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmReload = useReloadPrompt("appointment");
  const [cancelBooking, { isLoading: isCancelling }] = useCancelBookingMutation();

  async function cancelAppointment(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Cancel this appointment?",
      message: `${appointment.business.name} will be told, and someone else can book ${formatAppointmentStart(appointment)}.`,
      confirmLabel: "Cancel appointment",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await cancelBooking({ bookingId: appointment.id, version: appointment.version });
    if (!error) return showToast({ message: "Your appointment is cancelled." });
    if (!isApiError(error, "stale")) return showErrorToast(error);
    if (await confirmReload()) onReload();
  }

  return (
    <EqualColumns>
      <Button
        label="Reschedule"
        isDisabled={isDisabled || isCancelling}
        requiresNetwork
        onPress={() => navigation.navigate("Reschedule", { appointment })}
      />
      <Button
        label="Cancel"
        variant="danger"
        isDisabled={isDisabled}
        isPending={isCancelling}
        requiresNetwork
        onPress={cancelAppointment}
      />
    </EqualColumns>
  );
}
