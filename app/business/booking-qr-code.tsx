import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useTheme } from "@/hooks/use-theme";

/** Dark on white with a quiet zone in both themes, as scanners require. */
export function BookingQrCode({ bookingUrl, size }: { bookingUrl: string; size: number }): ReactNode {
  const { colors } = useTheme();
  const padding = Math.max(9, size / 10);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code for booking"
      style={{ padding, borderRadius: padding, backgroundColor: colors.onForest }}
    >
      <QRCode value={bookingUrl} size={size} color={colors.forest} backgroundColor={colors.onForest} />
    </View>
  );
}
