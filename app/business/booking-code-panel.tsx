import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { ForestCard } from "@/components/ui/forest-card";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppDispatch } from "@/hooks/use-store";
import { formatPhone } from "@/lib/format/phone";
import { completeSetupStep } from "@/lib/store/setup-checklist-slice";
import type { Business } from "@/shared/schemas/business";
import { BookingQrCode } from "./booking-qr-code";
import { getPaperSize } from "./poster/paper-size";
import { renderPoster } from "./poster/render-poster";

/** The QR code and booking code of `business`, with the ways to pass them on. */
export function BookingCodePanel({ business }: { business: Business }): ReactNode {
  const { printer, share } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const [isPrinting, setIsPrinting] = useState(false);
  const { name, bookingCode, bookingUrl } = business;

  function markCodeShared(): void {
    dispatch(completeSetupStep({ businessId: business.id, step: "shareCode" }));
  }

  async function copyCode(): Promise<void> {
    await setStringAsync(bookingCode);
    showToast({ message: "Booking code copied." });
    markCodeShared();
  }

  async function shareCode(): Promise<void> {
    await share.shareText(`Book with ${name} on Dayleaf. Our code is ${bookingCode}: ${bookingUrl}`);
    markCodeShared();
  }

  async function printPoster(): Promise<void> {
    setIsPrinting(true);
    try {
      const paperSize = getPaperSize(business.country);
      const html = await renderPoster(
        { ...business, phoneLabel: formatPhone(business.phone, business.country) },
        paperSize,
      );
      await printer.printHtml(html, paperSize);
      markCodeShared();
    } catch {
      showToast({ message: "The poster couldn’t be printed. Check your printer and try again.", isError: true });
    } finally {
      setIsPrinting(false);
    }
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
        <Button label="Share" icon="ios-share" variant="secondary" size="compact" onPress={shareCode} />
        <Button
          label="Poster"
          icon="print"
          variant="secondary"
          size="compact"
          isPending={isPrinting}
          onPress={printPoster}
        />
      </EqualColumns>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 16, paddingVertical: 28 },
  code: { letterSpacing: 6, paddingLeft: 6 },
});
