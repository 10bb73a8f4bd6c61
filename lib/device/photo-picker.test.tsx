import { launchImageLibraryAsync } from "expo-image-picker";
import { nativePhotoPicker } from "./photo-picker";

const mockContentByUri = new Map([["file:///cache/cropped.jpg", new ArrayBuffer(4)]]);

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri: string) => ({ arrayBuffer: async () => mockContentByUri.get(uri) })),
}));

it("returns the content of the picked file", async () => {
  const asset = { uri: "file:///cache/cropped.jpg", width: 900, height: 900 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativePhotoPicker.pickPhoto()).toBe(mockContentByUri.get(asset.uri));
});

it("returns null if the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto()).toBeNull();
});

it("enables editing, which converts HEIC to JPEG", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  await nativePhotoPicker.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsEditing: true }));
});
