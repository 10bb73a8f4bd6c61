import { StackActions } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/components/ui/skeleton";
import { RADII, SIZES } from "@/constants/theme";
import { useCachedBooking } from "@/hooks/use-calendar-cache";
import { useIsOnline } from "@/hooks/use-is-online";
import { isApiError } from "@/lib/api/api-error";
import { useGetBookingQuery } from "@/lib/api/bookings";
import type { Booking } from "@/shared/schemas/booking";
import { BookingActions } from "./booking-actions";
import { BookingHistory, BookingHistorySkeleton } from "./booking-history";
import { BookingSummary } from "./booking-summary";
import { CancelBookingPanel } from "./cancel-booking-panel";
import { ClientHeader } from "./client-header";

function getLatestVersion(detail: Booking | undefined, cachedBooking: Booking | undefined): Booking | undefined {
  if (!detail || !cachedBooking) return detail ?? cachedBooking;
  return cachedBooking.version > detail.version ? cachedBooking : detail;
}

function BookingDetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={SIZES.touchTarget} radius={RADII.input} />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock height={SIZES.touchTarget} radius={RADII.input} />
      <SkeletonBlock height={SIZES.button} radius={RADII.button} />
    </Skeleton>
  );
}

export function BookingDetailScreen({ navigation, route }: ScreenProps<"BookingDetail">): ReactNode {
  const { bookingId } = route.params;
  const isOnline = useIsOnline();
  const query = useGetBookingQuery(bookingId, { refetchOnMountOrArgChange: true });
  const detail = query.currentData;
  const cachedBooking = useCachedBooking(bookingId);
  const booking = getLatestVersion(detail, cachedBooking);
  // A copy, so that the cancellation carries the version that the user saw.
  const [bookingToCancel, setBookingToCancel] = useState<Booking | null>(null);

  /** The sheet reports its dismissal after an animation, by when `goBack` could close a different screen. */
  function removeRoute(): void {
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState().key });
  }

  function renderContent(): ReactNode {
    if (bookingToCancel?.id === bookingId) {
      return (
        <CancelBookingPanel
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(null)}
          onCancelled={removeRoute}
        />
      );
    }
    if (isApiError(query.error, "not_found")) {
      return (
        <EmptyState
          shape="list"
          icon="event-busy"
          title="This booking isn’t available"
          message="It may have been moved to someone else on the team."
          action={{ label: "Close", variant: "secondary", onPress: removeRoute }}
        />
      );
    }
    if (!booking && query.error) {
      return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
    }
    if (!booking) return <BookingDetailSkeleton />;
    return (
      <>
        <ClientHeader booking={booking} client={detail?.client} />
        {!isOnline && (
          <Notice tone="warning" icon="cloud-off" title="You’re offline." message="Reconnect to make changes." />
        )}
        <BookingSummary booking={booking} clientNote={detail?.client?.note} />
        {detail && <BookingHistory booking={detail} />}
        {!detail && !query.error && <BookingHistorySkeleton />}
        {!detail && query.error && isOnline && (
          <Notice
            tone="warning"
            message="The history didn’t load."
            action={{ label: "Retry", onPress: query.refetch }}
          />
        )}
        <BookingActions booking={booking} onCancel={() => setBookingToCancel(booking)} />
      </>
    );
  }

  return (
    <Sheet isOpen title="Booking" hasCustomHeader onClose={removeRoute}>
      {renderContent()}
    </Sheet>
  );
}
