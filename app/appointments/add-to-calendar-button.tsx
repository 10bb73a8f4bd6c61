import { openSettings } from "expo-linking";
import { useTransition, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useConfirm } from "@/hooks/use-confirm";
import type { DeviceCalendarEvent } from "@/lib/device/device-calendar";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatPhone } from "@/lib/format/phone";
import type { Appointment } from "@/shared/schemas/booking";

function buildCalendarEvent({ serviceName, staffName, startAt, endAt, business }: Appointment): DeviceCalendarEvent {
  return {
    title: `${serviceName} at ${business.name}`,
    startAt,
    endAt,
    location: business.address ?? undefined,
    notes: `With ${staffName}. Phone: ${formatPhone(business.phone, DEVICE_LOCALE.country)}`,
  };
}

export function AddToCalendarButton({ appointment }: { appointment: Appointment }): ReactNode {
  const { deviceCalendar } = useDeviceAdapters();
  const confirm = useConfirm();
  const [isPending, startTransition] = useTransition();

  async function offerSettings(): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: "Calendar access is off",
      message: "To add this appointment, allow Dayleaf to use your calendar in Settings.",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (shouldOpenSettings) await openSettings();
  }

  async function addEvent(): Promise<void> {
    const result = await deviceCalendar
      .addEvent(buildCalendarEvent(appointment))
      .catch(() => showToast({ message: "Your calendar app didn’t open.", isError: true }));
    if (result === "saved") showToast({ message: "Added to your calendar." });
    if (result === "denied") void offerSettings();
  }

  return (
    <Button
      label="Add to calendar"
      icon="event"
      variant="secondary"
      isPending={isPending}
      onPress={() => startTransition(addEvent)}
    />
  );
}
