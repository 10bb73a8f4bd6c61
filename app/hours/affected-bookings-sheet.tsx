import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BookingRow } from "@/components/booking-row";
import type { BadgeProps } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ExpandableListGroup } from "@/components/ui/expandable-list-group";
import { IconTile } from "@/components/ui/icon-tile";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useGetBookingQuery } from "@/lib/api/bookings";
import { formatCount } from "@/shared/format/count";
import type { Booking } from "@/shared/schemas/booking";
import type { WorkingTimeChange } from "./use-working-time-change";

/** Keeps the buttons in view on a phone. */
const INITIAL_ROW_COUNT = 4;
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
      <Button label="Save anyway" requiresNetwork isPending={change.isPending} onPress={change.acceptWarning} />
      <Button label="Keep editing" variant="secondary" isDisabled={change.isPending} onPress={change.closeWarning} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4 } });
