import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { ForestCard } from "@/components/ui/forest-card";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import type { Business } from "@/shared/schemas/business";
import { BookingQrCode } from "./booking-qr-code";

/** The QR code and booking code of `business`, with the ways to pass them on. */
export function BookingCodePanel({ business }: { business: Business }): ReactNode {
  const { share } = useDeviceAdapters();
  const { name, bookingCode, bookingUrl } = business;

  async function copyCode(): Promise<void> {
    await setStringAsync(bookingCode);
    showToast({ message: "Booking code copied." });
  }

  return (
    <>
      <ForestCard style={styles.card}>
        <BookingQrCode bookingUrl={bookingUrl} size={168} />
        <View accessible aria-label={`Booking code: ${[...bookingCode].join(" ")}`}>
          <Text variant="secondary" color="onForestSecondary" align="center">
            Booking code
          </Text>
          <Text variant="display" color="onForest" align="center" maxFontSizeMultiplier={1.2} style={styles.code}>
            {bookingCode}
          </Text>
        </View>
      </ForestCard>
      <EqualColumns>
        <Button label="Copy" icon="content-copy" variant="secondary" size="compact" onPress={copyCode} />
        <Button
          label="Share"
          icon="ios-share"
          variant="secondary"
          size="compact"
          onPress={() => share.shareText(`Book with ${name} on Dayleaf. Our code is ${bookingCode}: ${bookingUrl}`)}
        />
      </EqualColumns>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 16, paddingVertical: 28 },
  code: { letterSpacing: 6, paddingLeft: 6 },
});
