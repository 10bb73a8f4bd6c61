import { useOutsideHoursPrompt } from "@/app/bookings/use-outside-hours-prompt";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useReloadPrompt } from "@/hooks/use-reload-prompt";
import { useAppDispatch } from "@/hooks/use-store";
import { api } from "@/lib/api/api";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useUpdateBookingMutation } from "@/lib/api/bookings";
import { updateCalendarQueries } from "@/lib/api/calendar";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { formatDateTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import type { Booking } from "@/shared/schemas/booking";
import type { DropTarget } from "./resolve-drop-target";

function reportRejection(message: string): void {
  playOutcomeHaptic("error");
  showToast({ title: "Not moved", message, isError: true });
}

/** Returns a function that saves a dropped booking, tells the user the outcome, and resolves to true if it moved. */
export function useBookingMove(): (booking: Booking, target: DropTarget) => Promise<boolean> {
  const { timeZone } = useMembership().business;
  const dispatch = useAppDispatch();
  const confirmReload = useReloadPrompt("booking", "It wasn’t moved.");
  const sendWithOutsideHoursPrompt = useOutsideHoursPrompt();
  const [updateBooking] = useUpdateBookingMutation({ selectFromResult: () => ({}) });

  async function undoMove({ id: bookingId, startAt, staffId }: Booking, version: number): Promise<void> {
    const { error } = await updateBooking({ bookingId, version, startAt, staffId, allowOutsideHours: true });
    if (error) showErrorToast(error);
    else showToast({ message: `Moved back to ${formatDateTime(startAt, timeZone)}` });
  }

  function reportMove(original: Booking, moved: Booking): void {
    const staffSuffix = moved.staffId === original.staffId ? "" : ` with ${getShortName(moved.staffName)}`;
    playOutcomeHaptic("success");
    showToast({
      message: `Moved to ${formatDateTime(moved.startAt, timeZone)}${staffSuffix}`,
      action: { label: "Undo", onPress: () => void undoMove(original, moved.version) },
    });
  }

  async function offerReload(): Promise<void> {
    const shouldReload = await confirmReload();
    if (shouldReload) dispatch(api.util.invalidateTags(["Schedule"]));
  }

  return async function moveBooking(booking, { startAt, staffMember, conflict }) {
    if (staffMember.isRemoved) {
      reportRejection(`${getShortName(staffMember.name)} is no longer on your team.`);
      return false;
    }
    const busyMessage = `${getShortName(staffMember.name)} already has a booking at that time.`;
    if (conflict === "slot_taken") {
      reportRejection(busyMessage);
      return false;
    }

    const request = { bookingId: booking.id, version: booking.version, startAt, staffId: staffMember.id };
    try {
      const moved = await sendWithOutsideHoursPrompt({ confirmLabel: "Move anyway" }, (options) =>
        updateBooking({ ...request, ...options }).unwrap(),
      );
      if (!moved) return false;
      await dispatch(updateCalendarQueries(moved));
      reportMove(booking, moved);
      return true;
    } catch (error) {
      if (isApiError(error, "stale")) void offerReload();
      else reportRejection(isApiError(error, "slot_taken") ? busyMessage : getErrorMessage(error));
      return false;
    }
  };
}
