import { openSettings } from "expo-linking";
import { useEffect, useState, type ReactNode } from "react";
import { AppState, View } from "react-native";
import { AlertNotice } from "@/components/ui/alert-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { RADII } from "@/constants/theme";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { defineStyles } from "@/hooks/use-theme";
import { parseBookingCode } from "@/shared/input/booking-code";

/** Asks for the camera, and checks again when the user returns from Settings. Undefined until they answer. */
function useHasCameraPermission(): boolean | undefined {
  const { qrScanner } = useDeviceAdapters();
  const [hasPermission, setHasPermission] = useState<boolean>();

  useEffect(() => {
    void qrScanner.requestPermission().then(setHasPermission);
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void qrScanner.hasPermission().then(setHasPermission);
    });
    return () => subscription.remove();
  }, [qrScanner]);
  return hasPermission;
}

export function BookingCodeScanner({ onCode }: { onCode: (bookingCode: string) => void }): ReactNode {
  const styles = useStyles();
  const { qrScanner } = useDeviceAdapters();
  const hasPermission = useHasCameraPermission();
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);

  function handleScan(text: string): void {
    const bookingCode = parseBookingCode(text);
    if (bookingCode) onCode(bookingCode);
    else setHasScannedOtherCode(true);
  }

  if (hasPermission === false) {
    return (
      <EmptyState
        shape="list"
        icon="no-photography"
        title="Camera access is off"
        message="Allow the camera in Settings to scan a QR code, or enter the code instead."
        action={{ label: "Open Settings", onPress: openSettings }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {hasPermission && <qrScanner.ScannerView onScan={handleScan} />}
        <View style={styles.target} />
      </View>
      {hasScannedOtherCode ? (
        <AlertNotice
          icon="qr-code"
          title="That isn’t a Dayleaf code."
          message="Try another, or enter the code instead."
        />
      ) : (
        <Text color="textSecondary" align="center">
          Point the camera at the business’s QR code.
        </Text>
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  viewfinder: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.hero,
    backgroundColor: colors.forest,
  },
  target: {
    width: "62%",
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADII.hero,
    borderColor: colors.leaf,
    pointerEvents: "none",
  },
}));
