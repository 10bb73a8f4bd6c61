import { createSelector } from "@reduxjs/toolkit";
import { getDayKey } from "@/lib/calendar-cache/cached-day";
import { selectCachedDays } from "@/lib/store/calendar-slice";
import type { RootState } from "@/lib/store/store";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { Booking } from "@/shared/schemas/booking";
import type { CalendarStaffMember } from "@/shared/schemas/calendar";
import { useMembership } from "./use-account";
import { useAppSelector } from "./use-store";

const selectDaysNewestFirst = createSelector([selectCachedDays], (days) =>
  Object.values(days).sort((first, second) => second.fetchedAtMs - first.fetchedAtMs),
);

const selectCachedBooking = createSelector(
  [selectDaysNewestFirst, (_state: RootState, bookingId: string) => bookingId],
  (days, bookingId) =>
    days
      .flatMap(({ columns }) => columns)
      .flatMap(({ bookings }) => bookings)
      .find(({ id }) => id === bookingId),
);

const selectCachedStaff = createSelector(
  [selectDaysNewestFirst, (_state: RootState, businessId: string) => businessId],
  (days, businessId) =>
    days.find((day) => day.businessId === businessId)?.staff.filter(({ isRemoved }) => !isRemoved) ?? [],
);

/** Returns the booking from the offline calendar, without a request. */
export function useCachedBooking(bookingId: string): Booking | undefined {
  return useAppSelector((state) => selectCachedBooking(state, bookingId));
}

/** Returns the current staff whose calendar the user can see, without a request. It is empty before the first one. */
export function useCachedStaff(): CalendarStaffMember[] {
  const { businessId } = useMembership();
  return useAppSelector((state) => selectCachedStaff(state, businessId));
}

/** Returns true if no column of `date` has a shift or a booking, without a request. It is false for an uncached date. */
export function useIsNonWorkingDate(date: LocalDate): boolean {
  const { businessId } = useMembership();
  return useAppSelector((state) => {
    const day = selectCachedDays(state)[getDayKey(businessId, date)];
    return day?.columns.every(({ shifts, bookings }) => shifts.length === 0 && bookings.length === 0) ?? false;
  });
}

/** Returns false for the user's own booking if they see no other staff member's calendar. */
export function useShowsStaffName(bookingStaffId: string): boolean {
  const { staffId } = useMembership();
  return useCachedStaff().length > 1 || bookingStaffId !== staffId;
}
