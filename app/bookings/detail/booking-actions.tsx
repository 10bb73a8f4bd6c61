import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { StackParamList } from "@/app/navigation/stack";
import { Button, type ButtonProps } from "@/components/ui/button";
import { EqualColumns, MAX_SIDE_BY_SIDE_FONT_SCALE } from "@/components/ui/equal-columns";
import { IconButton } from "@/components/ui/icon-button";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useNowMs } from "@/hooks/use-now";
import { isApiError } from "@/lib/api/api-error";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import type { Booking } from "@/shared/schemas/booking";
import type { UpdateBookingInput } from "@/shared/schemas/booking-input";
import { useBookingUpdate } from "../use-booking-update";

interface BookingActionsProps {
  booking: Booking;
  onCancel: () => void;
}

function ActionButton(props: ButtonProps): ReactNode {
  return <Button variant="secondary" requiresNetwork style={styles.button} {...props} />;
}

function showStatusError(error: unknown): void {
  if (!isApiError(error, "slot_taken")) return showErrorToast(error);
  showToast({ message: "Another booking has this time now. Move that one first.", isError: true });
}

export function BookingActions({ booking, onCancel }: BookingActionsProps): ReactNode {
  const navigation = useNavigation();
  const { saveChanges, pendingChanges } = useBookingUpdate(booking);
  const hasStarted = useNowMs() >= Date.parse(booking.startAt);
  const isConfirmed = booking.status === "confirmed";
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;

  function getStatusButtonProps(status: UpdateBookingInput["status"]): Pick<ButtonProps, "isPending" | "onPress"> {
    return {
      isPending: pendingChanges?.status === status,
      async onPress() {
        if (pendingChanges) return;
        const savedBooking = await saveChanges({ status }).catch(showStatusError);
        if (savedBooking) playOutcomeHaptic("success");
      },
    };
  }

  function bookAgain(): void {
    const { serviceId, staffId, clientId, clientName } = booking;
    const client = clientId && clientName ? { id: clientId, name: clientName } : undefined;
    const params: StackParamList["NewBooking"] = { serviceId, staffId, client, previousStartAt: booking.startAt };
    navigation.dispatch(StackActions.replace("NewBooking", params));
  }

  const editProps = {
    icon: "edit",
    label: "Edit booking",
    onPress: () => navigation.navigate("EditBooking", { booking }),
  } as const;
  const isFormerClient = booking.clientId === null && booking.clientName !== null;
  const bookAgainButton = !isFormerClient && (
    <ActionButton label="Book again" variant={isConfirmed ? "secondary" : "primary"} onPress={bookAgain} />
  );
  if (booking.status === "cancelled") return bookAgainButton;

  return (
    <View style={styles.actions}>
      {isConfirmed && hasStarted && (
        <EqualColumns>
          <ActionButton label="Completed" icon="check" variant="primary" {...getStatusButtonProps("completed")} />
          <ActionButton label="No-show" icon="person-off" {...getStatusButtonProps("no_show")} />
        </EqualColumns>
      )}
      <View style={styles.row}>
        <View style={styles.columns}>
          {isConfirmed ? (
            <EqualColumns>
              <ActionButton
                label="Move"
                icon="edit-calendar"
                variant={hasStarted ? "secondary" : "primary"}
                onPress={() => navigation.navigate("MoveBooking", { booking })}
              />
              {bookAgainButton}
            </EqualColumns>
          ) : (
            <EqualColumns>
              {bookAgainButton}
              <ActionButton
                label="Undo"
                accessibilityLabel={booking.status === "no_show" ? "Undo no-show" : "Undo completed"}
                icon="undo"
                {...getStatusButtonProps("confirmed")}
              />
            </EqualColumns>
          )}
        </View>
        {!isStacked && <IconButton {...editProps} requiresNetwork style={styles.editButton} />}
      </View>
      {isStacked && <ActionButton {...editProps} />}
      {isConfirmed && <ActionButton label="Cancel booking" variant="dangerText" size="compact" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.smallGap },
  row: { flexDirection: "row", gap: SPACING.smallGap },
  columns: { flex: 1 },
  button: { paddingHorizontal: SPACING.smallGap },
  editButton: { width: SIZES.button, height: SIZES.button, borderRadius: RADII.button },
});
