import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Input } from "@/components/ui/input";
import type { QrScannerAdapter, ScannerViewProps } from "@/lib/device/qr-scanner";

export interface FakeQrScanner extends QrScannerAdapter {
  isPermissionGranted: boolean;
}

/** Text that is entered in the field `QR code content` counts as scanned. */
function FakeScannerView({ onScan }: ScannerViewProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scanner]}>
      <Input label="QR code content" placeholder="Paste QR text" autoCapitalize="none" onChangeText={onScan} />
    </View>
  );
}

export function createFakeQrScanner(): FakeQrScanner {
  const scanner: FakeQrScanner = {
    isPermissionGranted: true,
    hasPermission: async () => scanner.isPermissionGranted,
    requestPermission: async () => scanner.isPermissionGranted,
    ScannerView: FakeScannerView,
  };
  return scanner;
}

const styles = StyleSheet.create({ scanner: { justifyContent: "center", paddingHorizontal: "24%" } });
