import { StackActions, useNavigation } from "@react-navigation/native";
import { nanoid } from "@reduxjs/toolkit";
import { useState } from "react";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import { showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useCreateBookingMutation } from "@/lib/api/bookings";
import { useCreateSeriesMutation } from "@/lib/api/series";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { formatDateTime } from "@/lib/format/time";
import type { Booking } from "@/shared/schemas/booking";
import type { CreateSeriesInput } from "@/shared/schemas/series";
import { useOutsideHoursPrompt } from "../use-outside-hours-prompt";
import type { SeriesPlan } from "./use-series-plan";

type BookingInput = Omit<CreateSeriesInput, "recurrence" | "skippedStarts">;

/** Returns a function that books one visit, or those of `seriesPlan`, and closes the screen. */
export function useBookingCreation(): (input: BookingInput, seriesPlan: SeriesPlan | null) => Promise<void> {
  const navigation = useNavigation();
  const { timeZone } = useMembership().business;
  const [createBooking] = useCreateBookingMutation();
  const [createSeries] = useCreateSeriesMutation();
  const sendWithOutsideHoursPrompt = useOutsideHoursPrompt();
  // One key for the life of the form, so that a retry after a lost response cannot book twice.
  const [idempotencyKey] = useState(() => nanoid());

  async function sendRequest(input: BookingInput, seriesPlan: SeriesPlan | null): Promise<Booking[]> {
    if (!seriesPlan) return [await createBooking({ ...input, source: "staff", idempotencyKey }).unwrap()];
    const { recurrence, skippedStarts, allowOutsideHours } = seriesPlan;
    const series = await createSeries({
      allowOutsideHours,
      ...input,
      recurrence,
      skippedStarts,
      idempotencyKey,
    }).unwrap();
    return series.items;
  }

  function closeWithConfirmation(firstBooking: Booking, visitCount: number): void {
    const startLabel = formatDateTime(firstBooking.startAt, timeZone);
    playOutcomeHaptic("success");
    goBackIfFocused(navigation);
    showToast({
      message: visitCount > 1 ? `Booked ${visitCount} visits from ${startLabel}.` : `Booked for ${startLabel}.`,
    });
  }

  function handleConflict(error: unknown): void {
    if (isApiError(error, "slot_taken")) {
      return showToast({ message: "That overlaps another booking. Choose another time or shorten it.", isError: true });
    }
    const earlierBooking = isApiError(error, "idempotency_conflict") && error.details.bookings?.[0];
    if (!earlierBooking) throw error;
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace("BookingDetail", { bookingId: earlierBooking.id }));
    }
    showToast({ message: getErrorMessage(error) });
  }

  return async function submitBooking(input, seriesPlan) {
    const prompt = { confirmLabel: "Book anyway", hasSeveralVisits: seriesPlan !== null };
    const bookings = await sendWithOutsideHoursPrompt(prompt, (options) =>
      sendRequest({ ...input, ...options }, seriesPlan),
    ).catch(handleConflict);
    if (bookings?.[0]) closeWithConfirmation(bookings[0], bookings.length);
  };
}
