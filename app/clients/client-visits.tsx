import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BookingRow } from "@/components/booking-row";
import { PagedSectionList } from "@/components/paged-section-list";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SectionLabel } from "@/components/ui/section-title";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useShowsStaffName } from "@/hooks/use-calendar-cache";
import { useHasTrailingSpace } from "@/hooks/use-has-trailing-space";
import { useNowMs, useToday } from "@/hooks/use-now";
import { useListClientBookingsInfiniteQuery } from "@/lib/api/clients";
import { getYear } from "@/lib/format/date";
import { formatPrice } from "@/lib/format/price";
import { getShortName } from "@/shared/format/name";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import type { ClientProfile } from "@/shared/schemas/client";
import { formatNoVisits } from "./client-labels";

const INITIAL_UPCOMING_COUNT = 3;
const UPCOMING_COUNT_INCREMENT = 20;
const UNMARKED_BADGE = { label: "Not marked", tone: "neutral" } as const;

interface ClientVisitsProps {
  client: ClientProfile;
  /** Scrolls with the visits, above them. */
  header: ReactNode;
  onRefresh: () => unknown;
}

/** A completed visit is the normal case and has no badge. Undefined selects the badge of the booking's status. */
function getVisitBadge({ status, endAt }: Booking, nowMs: number): typeof UNMARKED_BADGE | null | undefined {
  if (status === "completed") return null;
  return status === "confirmed" && Date.parse(endAt) <= nowMs ? UNMARKED_BADGE : undefined;
}

function VisitRow({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const showsStaffName = useShowsStaffName(booking.staffId);
  const hasTrailingSpace = useHasTrailingSpace(booking.serviceName);
  const price = formatPrice(booking.priceMinor, booking.currency);
  return (
    <BookingRow
      booking={booking}
      title={booking.serviceName}
      subtitle={showsStaffName ? `${price} · ${getShortName(booking.staffName)}` : price}
      badge={getVisitBadge(booking, nowMs)}
      isBadgeTrailing={hasTrailingSpace}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    />
  );
}

export function ClientVisits({ client, header, onRefresh }: ClientVisitsProps): ReactNode {
  const { business, role } = useMembership();
  const { timeZone } = business;
  const currentYear = getYear(useToday(timeZone));
  const upcomingQuery = useListClientBookingsInfiniteQuery({ clientId: client.id, period: "upcoming" });
  const pastQuery = useListClientBookingsInfiniteQuery({ clientId: client.id, period: "past" });
  const [upcomingLimit, setUpcomingLimit] = useState(INITIAL_UPCOMING_COUNT);

  const upcomingBookings = upcomingQuery.currentData?.pages.flatMap(({ items }) => items) ?? [];
  const pastPages = pastQuery.currentData?.pages;
  const pastBookings = useMemo(() => pastPages?.flatMap(({ items }) => items) ?? [], [pastPages]);
  const isLoaded = upcomingQuery.currentData !== undefined && pastPages !== undefined;
  const hasFailed = upcomingQuery.isError || pastQuery.isError;

  const getSectionLabel = useCallback(
    ({ startAt }: Booking) => {
      const year = getYear(toLocalDate(Date.parse(startAt), timeZone));
      return year === currentYear ? "History" : year;
    },
    [currentYear, timeZone],
  );

  function refreshProfile(): Promise<unknown> {
    return Promise.all([onRefresh(), upcomingQuery.refetch(), pastQuery.refetch()]);
  }

  function showMoreUpcoming(): void {
    const limit = upcomingLimit + UPCOMING_COUNT_INCREMENT;
    setUpcomingLimit(limit);
    if (limit > upcomingBookings.length && upcomingQuery.hasNextPage) void upcomingQuery.fetchNextPage();
  }

  return (
    <PagedSectionList
      items={pastBookings}
      paging={pastQuery}
      getSectionLabel={getSectionLabel}
      renderRow={(booking) => <VisitRow booking={booking} />}
      onRefresh={refreshProfile}
      header={
        <View style={styles.header}>
          {header}
          {!isLoaded && hasFailed && (
            <Notice
              tone="warning"
              message="Their visits didn’t load."
              action={{ label: "Retry", onPress: refreshProfile }}
            />
          )}
          {!isLoaded && !hasFailed && (
            <Skeleton>
              <SkeletonRows rowCount={2} />
            </Skeleton>
          )}
          {isLoaded && upcomingBookings.length + pastBookings.length === 0 && (
            <ListGroup>
              <ListRow icon="event" title={formatNoVisits(role)} subtitle="Their bookings will appear here" />
            </ListGroup>
          )}
          {upcomingBookings.length > 0 && (
            <>
              <SectionLabel label="Upcoming" />
              <ListGroup>
                {upcomingBookings.slice(0, upcomingLimit).map((booking) => (
                  <VisitRow key={booking.id} booking={booking} />
                ))}
                {(upcomingBookings.length > upcomingLimit || upcomingQuery.hasNextPage) && (
                  <Button
                    label="Show more"
                    variant="text"
                    size="compact"
                    isPending={upcomingQuery.isFetchingNextPage}
                    onPress={showMoreUpcoming}
                  />
                )}
              </ListGroup>
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap, paddingTop: 4 } });
