import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { nativeQrScanner } from "./qr-scanner";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));

it("reports the text of a scanned QR code", () => {
  const onScan = jest.fn();
  render(<nativeQrScanner.ScannerView onScan={onScan} />);

  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "https://dayleaf.example/b/K7M2QX" });

  expect(onScan).toHaveBeenCalledWith("https://dayleaf.example/b/K7M2QX");
});

it("checks the permission without asking for it", async () => {
  expect(await nativeQrScanner.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
