import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ForestCard } from "@/components/ui/forest-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { BookingQrCode } from "./booking-qr-code";

export function BookingCodeBanner(): ReactNode {
  const navigation = useNavigation();
  const { bookingCode, bookingUrl } = useMembership().business;
  return (
    <Touchable
      label={`Share booking code ${bookingCode} with clients`}
      onPress={() => navigation.navigate("BookingCode")}
    >
      <ForestCard style={styles.card}>
        <BookingQrCode bookingUrl={bookingUrl} size={58} />
        <View style={styles.text}>
          <Text variant="secondary" color="onForestSecondary">
            Booking code
          </Text>
          <Text variant="title" color="onForest" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
            {bookingCode}
          </Text>
          <View style={styles.action}>
            <Text variant="label" color="onForestAccent" style={styles.actionLabel}>
              Share with clients
            </Text>
            <Icon name="ios-share" size={16} color="onForestAccent" />
          </View>
        </View>
      </ForestCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.card, padding: SPACING.card },
  text: { flex: 1 },
  code: { letterSpacing: 2.5 },
  action: { flexDirection: "row", alignItems: "center", gap: 6 },
  actionLabel: { flexShrink: 1 },
});
