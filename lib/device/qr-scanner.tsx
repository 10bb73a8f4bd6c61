import { Camera, CameraView } from "expo-camera";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet } from "react-native";

export interface ScannerViewProps {
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
}

export interface QrScannerAdapter {
  /** Resolves to true if the app may use the camera. It never shows the system dialog. */
  hasPermission(): Promise<boolean>;
  /** As `hasPermission`, but shows the system dialog if the system still allows asking. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the camera image. */
  ScannerView: ComponentType<ScannerViewProps>;
}

function ScannerView({ onScan }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeQrScanner: QrScannerAdapter = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
