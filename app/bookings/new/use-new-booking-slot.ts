import { millisecondsInMinute } from "date-fns/constants";
import { useState } from "react";
import type { StackParamList } from "@/app/navigation/stack";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { useMembership } from "@/hooks/use-account";
import { useNowMs, useToday } from "@/hooks/use-now";
import { useGetAvailabilityQuery } from "@/lib/api/availability";
import { toInstantMs, toLocalTime } from "@/shared/scheduling/time-zone";
import { MAX_DAY_COUNT } from "@/shared/schemas/common";
import type { Service } from "@/shared/schemas/service";

interface NewBookingSlot {
  slot: SlotSelection;
  /** True if `slot.startAt` is the next free time, which follows the service and the staff member. */
  isStartProposed: boolean;
  /** True while `slot.startAt` is provisional, because the next free time is loading. */
  isProposalPending: boolean;
  changeSlot: (changes: Partial<SlotSelection>) => void;
}

/** Prefers the user, unless only others offer `service`. */
function getDefaultStaffId({ staffIds }: Service, ownStaffId: string): string {
  return staffIds.includes(ownStaffId) ? ownStaffId : (staffIds[0] ?? ownStaffId);
}

/** Holds the chosen start and staff member. Until they are chosen, it proposes ones that suit `service`. */
export function useNewBookingSlot(params: StackParamList["NewBooking"], service: Service): NewBookingSlot {
  const { business, role, staffId: ownStaffId } = useMembership();
  const { timeZone } = business;
  const today = useToday(timeZone);
  const nowMs = useNowMs();
  const [chosen, setChosen] = useState<Partial<SlotSelection>>({ startAt: params.startAt, staffId: params.staffId });

  const staffId = role === "owner" ? (chosen.staffId ?? getDefaultStaffId(service, ownStaffId)) : ownStaffId;
  const date = params.date && params.date > today ? params.date : today;
  const availabilityQuery = useGetAvailabilityQuery(
    {
      source: "staff",
      serviceId: service.id,
      durationMin: service.durationMin,
      staffId,
      date,
      dayCount: MAX_DAY_COUNT,
    },
    { skip: chosen.startAt !== undefined },
  );
  const nextFreeStartAt = availabilityQuery.data?.days.find(({ slots }) => slots.length > 0)?.slots[0];

  const stepMs = business.slotStepMin * millisecondsInMinute;
  const nextStepTime = toLocalTime(Math.ceil(nowMs / stepMs) * stepMs, timeZone);
  const fallbackStartAt = new Date(toInstantMs(date, nextStepTime, timeZone)).toISOString();

  return {
    slot: { startAt: chosen.startAt ?? nextFreeStartAt ?? fallbackStartAt, staffId },
    isStartProposed: chosen.startAt === undefined && nextFreeStartAt !== undefined,
    isProposalPending: availabilityQuery.isFetching && !availabilityQuery.currentData,
    changeSlot: (changes) => setChosen((previous) => ({ ...previous, ...changes })),
  };
}
