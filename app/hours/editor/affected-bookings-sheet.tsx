import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsSolo } from "@/app/team/use-is-solo";
import { BookingRow } from "@/components/booking-row";
import type { BadgeProps } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { ExpandableListGroup } from "@/components/ui/expandable-list-group";
import { IconTile } from "@/components/ui/icon-tile";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useMembership } from "@/hooks/use-account";
import { useGetBookingQuery } from "@/lib/api/bookings";
import { formatCount } from "@/shared/format/count";
import type { Booking } from "@/shared/schemas/booking";
import type { WorkingTimeChange } from "./use-working-time-change";

/** Keeps the buttons in view on a phone. */
const INITIAL_ROW_COUNT = 3;
const MOVED_BADGE: BadgeProps = { label: "Moved", tone: "success" };

/** Once opened, the booking may be moved or cancelled, so from then on the row shows its current state. */
function AffectedBookingRow({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const [wasOpened, setWasOpened] = useState(false);
  const { currentData: currentBooking = booking } = useGetBookingQuery(booking.id, { skip: !wasOpened });
  const isMoved = currentBooking.startAt !== booking.startAt || currentBooking.staffId !== booking.staffId;

  function openBooking(): void {
    setWasOpened(true);
    navigation.navigate("BookingDetail", { bookingId: booking.id });
  }

  return (
    <BookingRow
      booking={currentBooking}
      badge={isMoved && currentBooking.status === "confirmed" ? MOVED_BADGE : undefined}
      onPress={openBooking}
    />
  );
}

/** An owner can go straight on to the bookings, if they all belong to one person. */
function WarningActions({ change }: { change: WorkingTimeChange }): ReactNode {
  const { affectedBookings, isPending, acceptWarning, closeWarning } = change;
  const isOwner = useMembership().role === "owner";
  const isSolo = useIsSolo();
  const staffIds = [...new Set(affectedBookings.map(({ staffId }) => staffId))];
  const saveProps = { requiresNetwork: true, isPending };

  if (!isOwner || staffIds.length > 1) {
    return (
      <>
        <Button label="Save anyway" {...saveProps} onPress={() => acceptWarning()} />
        <Button label="Keep editing" variant="secondary" isDisabled={isPending} onPress={closeWarning} />
      </>
    );
  }
  return (
    <>
      <Button
        label={isSolo ? "Save and reschedule" : "Save and reassign"}
        {...saveProps}
        onPress={() => acceptWarning(staffIds[0])}
      />
      <EqualColumns>
        <Button
          label="Save anyway"
          variant="secondary"
          size="compact"
          requiresNetwork
          isDisabled={isPending}
          onPress={() => acceptWarning()}
        />
        <Button label="Keep editing" variant="secondary" size="compact" isDisabled={isPending} onPress={closeWarning} />
      </EqualColumns>
    </>
  );
}

interface AffectedBookingsSheetProps {
  change: WorkingTimeChange;
  conflictLabel: string;
}

export function AffectedBookingsSheet({ change, conflictLabel }: AffectedBookingsSheetProps): ReactNode {
  const bookingCount = change.affectedBookings.length;
  const title = `${formatCount(bookingCount, "booking falls", "bookings fall")} ${conflictLabel}`;
  return (
    <Sheet title={title} hasCustomHeader isOpen={change.isWarningOpen} onClose={change.closeWarning}>
      <IconTile icon="warning-amber" tone="warning" />
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">
          {bookingCount === 1
            ? "It stays in the calendar, marked “Outside hours”, until you move or cancel it."
            : "They stay in the calendar, marked “Outside hours”, until you move or cancel them."}
        </Text>
      </View>
      <ExpandableListGroup
        items={change.affectedBookings}
        initialRowCount={INITIAL_ROW_COUNT}
        renderRow={(booking) => <AffectedBookingRow key={booking.id} booking={booking} />}
      />
      <WarningActions change={change} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4 } });
