import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SPACING } from "@/constants/theme";
import { useListReassignableBookingsQuery } from "@/lib/api/reassignment";
import { formatCount } from "@/shared/format/count";
import { getShortName } from "@/shared/format/name";
import type { ReassignableBooking } from "@/shared/schemas/reassignment";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "../staff-status";
import { useIsSolo } from "../use-is-solo";
import { useStaffMemberQuery } from "../use-staff-member-query";
import { NoBookingsState } from "./no-bookings-state";
import { ReadyToRemoveState } from "./ready-to-remove-state";
import { ReassignSheet } from "./reassign-sheet";
import { ReassignableBookingList } from "./reassignable-booking-list";
import { useBookingBatchActions } from "./use-booking-batch-actions";

/** `outsideHours` limits the list and its batch actions to the bookings that time off or changed hours affect. */
export type ReassignmentScope = "outsideHours" | "all";

const SCOPE_OPTIONS = [
  { value: "outsideHours", label: "Outside hours" },
  { value: "all", label: "All upcoming" },
] as const;
const EMPTY_TITLES = { outsideHours: "No bookings outside hours", all: "No upcoming bookings" };

function getInstructions(leavingMember: StaffMember | undefined, isSolo: boolean): string {
  if (isSolo) return "Tap a booking to move or cancel it.";
  if (!leavingMember) return "Tap a booking to reassign or cancel it.";
  if (getStaffStatus(leavingMember) === "accountDeleted") {
    return "This person deleted their account. Give each booking to a colleague or cancel it.";
  }
  return `Before you remove ${getShortName(leavingMember.name)}, give each booking to a colleague or cancel it.`;
}

/** `totalCount` exceeds `listedCount` if the server sent only the earliest bookings. */
function getCountLabel(scope: ReassignmentScope, listedCount: number, totalCount: number): string {
  if (scope === "outsideHours") return `${formatCount(listedCount, "booking")} outside hours`;
  const totalLabel = formatCount(totalCount, "upcoming booking");
  return listedCount < totalCount ? `First ${listedCount} of ${totalLabel}` : totalLabel;
}

export function ReassignBookingsScreen({ navigation, route }: ScreenProps<"ReassignBookings">): ReactNode {
  const { staffId, isRemoving } = route.params;
  const staffMember = useStaffMemberQuery(staffId).currentData;
  const isSolo = useIsSolo();
  const bookingsQuery = useListReassignableBookingsQuery(staffId);
  const actions = useBookingBatchActions(staffId);
  const [scope, setScope] = useState(route.params.scope ?? "all");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedBookings, setSelectedBookings] = useState<ReassignableBooking[]>([]);

  const allBookings = bookingsQuery.currentData?.items ?? [];
  const outsideHoursBookings = allBookings.filter(({ isOutsideHours }) => isOutsideHours);
  const bookings = scope === "all" ? allBookings : outsideHoursBookings;
  const isLeaving = staffMember && (isRemoving || getStaffStatus(staffMember) === "accountDeleted");
  const leavingMember = isLeaving ? staffMember : undefined;
  const hasScopeControl = scope === "outsideHours" || (!leavingMember && outsideHoursBookings.length > 0);

  // The toast has reported the result, so an empty list would only cost another tap.
  const isFocused = useIsFocused();
  const isFinished = actions.hasSucceeded && bookings.length === 0 && !leavingMember;
  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  function openSheet(selection: ReassignableBooking[]): void {
    setSelectedBookings(selection);
    setIsSheetOpen(true);
  }

  function openBooking(booking: ReassignableBooking): void {
    if (isSolo) navigation.navigate("BookingDetail", { bookingId: booking.id });
    else openSheet([booking]);
  }

  // Right after a change of hours, the cached list flags no booking yet.
  const isAwaitingFlags = scope === "outsideHours" && bookings.length === 0 && bookingsQuery.isFetching;
  const emptyState =
    leavingMember && scope === "all" ? (
      <ReadyToRemoveState staffMember={leavingMember} />
    ) : (
      <NoBookingsState title={EMPTY_TITLES[scope]} />
    );
  const footer = bookings.length > 1 && (
    <EqualColumns>
      {!isSolo && <Button label="Reassign all" requiresNetwork onPress={() => openSheet(bookings)} />}
      <Button
        label="Cancel all"
        variant="danger"
        requiresNetwork
        isPending={actions.isCancelling}
        onPress={() => actions.cancelBookings(bookings)}
      />
    </EqualColumns>
  );

  return (
    <Screen layout="fixed" header={<Header title={isSolo ? "Your bookings" : "Reassign bookings"} />} footer={footer}>
      <View style={styles.content}>
        {hasScopeControl && (
          <SegmentedControl label="Bookings" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        )}
        <QueryContent query={isAwaitingFlags ? { ...bookingsQuery, currentData: undefined } : bookingsQuery}>
          {({ totalCount }) =>
            bookings.length === 0 ? (
              emptyState
            ) : (
              <ReassignableBookingList
                bookings={bookings}
                countLabel={getCountLabel(scope, bookings.length, totalCount)}
                instructions={getInstructions(leavingMember, isSolo)}
                onPressBooking={openBooking}
                onRefresh={bookingsQuery.refetch}
              />
            )
          }
        </QueryContent>
      </View>
      <ReassignSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        staffId={staffId}
        bookings={selectedBookings}
        actions={actions}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACING.smallGap, paddingHorizontal: SPACING.page } });
