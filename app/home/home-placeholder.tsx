import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonDashboard } from "@/components/ui/skeleton-dashboard";
import type { CalendarColumnsResult } from "@/hooks/use-calendar-columns";

/** Replaces the content of Home while today has no data. */
export function HomePlaceholder({
  calendar,
  onRetry,
}: {
  calendar: CalendarColumnsResult;
  onRetry: () => void;
}): ReactNode {
  if (calendar.status === "error") return <ErrorState error={calendar.error} onRetry={onRetry} />;
  if (calendar.status === "notCached") {
    return (
      <EmptyState
        shape="calendar"
        icon="cloud-off"
        title="Today isn’t saved offline"
        message="Your bookings will appear as soon as you’re back online."
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonDashboard cardHeight={104} />
    </Skeleton>
  );
}
