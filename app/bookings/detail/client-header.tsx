import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useContactActions } from "@/components/use-contact-actions";
import { WALK_IN_LABEL } from "@/constants/booking-statuses";
import { SIZES, SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useHasTrailingSpace } from "@/hooks/use-has-trailing-space";
import { formatInstantDate } from "@/lib/format/date";
import { formatCount } from "@/shared/format/count";
import type { Booking, BookingClient } from "@/shared/schemas/booking";

interface ClientHeaderProps {
  booking: Booking;
  /** Undefined while only the calendar's copy of the booking is available. */
  client: BookingClient | null | undefined;
}

function formatVisits({ visitCount, lastVisitAt }: BookingClient, timeZone: string): string {
  if (!lastVisitAt) return "No visits yet";
  const date = formatInstantDate(lastVisitAt, timeZone, "monthDay");
  // `visitCount` is 0 at a business that never marks a booking as completed.
  return visitCount === 0 ? `Last visit ${date}` : `${formatCount(visitCount, "visit")} · last on ${date}`;
}

export function ClientHeader({
  booking: { clientId, clientName, clientPhone: phone },
  client,
}: ClientHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership().business;
  const { callPhone, textPhone } = useContactActions();
  const hasTrailingSpace = useHasTrailingSpace(clientName ?? undefined);

  if (!clientId || !clientName) {
    return (
      <View style={styles.identity}>
        <IconTile icon={clientName ? "person-off" : "directions-walk"} size={SIZES.touchTarget} />
        <Text variant="heading" role="heading">
          {clientName ?? WALK_IN_LABEL}
        </Text>
      </View>
    );
  }

  // iOS presents every screen above a modal as another modal, so the profile replaces the sheet.
  const openProfile = (): void => navigation.dispatch(StackActions.popTo("ClientProfile", { clientId }));
  const visitsLabel = client && formatVisits(client, timeZone);
  const noShowLabel = client && client.noShowCount > 0 && formatCount(client.noShowCount, "no-show");
  return (
    <View style={styles.header}>
      <Touchable
        label={[`Profile of ${clientName}`, visitsLabel, noShowLabel].filter(Boolean).join(", ")}
        onPress={openProfile}
        style={[styles.identity, styles.fill]}
      >
        {(hasTrailingSpace || !phone) && <Avatar name={clientName} size={SIZES.touchTarget} />}
        <View style={styles.fill}>
          <View style={styles.nameRow}>
            <Text variant="heading" numberOfLines={3} style={styles.name}>
              {clientName}
            </Text>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </View>
          {visitsLabel ? (
            <Text variant="secondary" color="textSecondary">
              {visitsLabel}
            </Text>
          ) : null}
          {noShowLabel ? (
            <Text variant="label" color="warning">
              {noShowLabel}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {phone ? (
        <>
          <IconButton icon="call" label={`Call ${clientName}`} onPress={() => callPhone(phone)} />
          <IconButton icon="sms" label={`Text ${clientName}`} onPress={() => textPhone(phone)} />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.smallGap },
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: SIZES.touchTarget },
  fill: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center" },
  name: { flexShrink: 1, minWidth: 0 },
});
