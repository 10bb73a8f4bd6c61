import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeShare } from "./share";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Reads the file that was last passed to the share sheet from the in-memory file system of the Jest preset. */
function readSharedFile(): Promise<string> {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
}

it("shares a CSV file from the cache directory with its type for Android and iOS", async () => {
  await nativeShare.shareCsvFile("clients.csv", "Name\r\n");

  expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, "shared-files", "clients.csv").uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
});

it("overwrites an earlier file with the same name", async () => {
  await nativeShare.shareCsvFile("bookings.csv", "Name\r\nMia Kranz\r\n");

  await nativeShare.shareCsvFile("bookings.csv", "Name\r\nZoë\r\n");

  expect(await readSharedFile()).toBe("Name\r\nZoë\r\n");
});

it("deletes the files that were shared", async () => {
  await nativeShare.shareCsvFile("clients.csv", "Name\r\n");

  await nativeShare.deleteSharedFiles();

  expect(new File(Paths.cache, "shared-files", "clients.csv").exists).toBe(false);
});
