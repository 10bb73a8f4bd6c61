import type { ReactNode } from "react";
import { OutdatedTimeOffNotices } from "@/app/appointments/outdated-time-off-notices";
import { useMembership } from "@/hooks/use-account";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import type { HomeSummary } from "@/shared/schemas/home";
import { Agenda } from "./agenda";
import { AttentionSection } from "./attention-section";
import { DayOverview } from "./day-overview";
import { EmptyDay } from "./empty-day";
import { NextDayAgenda } from "./next-day-agenda";
import { OfferCard } from "./offer-card";
import { SetupChecklist } from "./setup-checklist";
import { summarizeDay } from "./summarize-day";
import { useSetupSteps } from "./use-setup-steps";

interface HomeContentProps {
  today: LocalDate;
  nowMs: number;
  columns: CalendarColumn[];
  /** Unlike `columns`, it is not stored for offline use. */
  summary: HomeSummary | undefined;
}

export function HomeContent({ today, nowMs, columns, summary }: HomeContentProps): ReactNode {
  const { timeZone } = useMembership().business;
  const setupSteps = useSetupSteps(summary?.setup);
  const day = summarizeDay(columns, nowMs, timeZone);
  const hasRemainingBookings = day.remainingBookings.length > 0;
  const hasBookings = hasRemainingBookings || day.bookingCount > 0;

  return (
    <>
      <OutdatedTimeOffNotices />
      {setupSteps && <SetupChecklist steps={setupSteps} />}
      {hasBookings && <DayOverview day={day} nowMs={nowMs} />}
      {!hasBookings && !setupSteps && <EmptyDay day={day} />}
      {summary && <AttentionSection summary={summary} isCompact={hasRemainingBookings} />}
      {hasRemainingBookings && (
        <Agenda
          title="Rest of today"
          bookings={day.remainingBookings}
          nowMs={nowMs}
          clientFlags={summary?.clientFlags}
        />
      )}
      <OfferCard />
      {!hasRemainingBookings && <NextDayAgenda today={today} nowMs={nowMs} />}
    </>
  );
}
