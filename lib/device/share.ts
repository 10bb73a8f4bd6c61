import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

const SHARED_DIRECTORY_NAME = "shared-files";

export interface ShareAdapter {
  shareText(text: string): Promise<void>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
  /** `shareCsvFile` keeps its file, because on Android the receiving app can read it after the share sheet closes. */
  deleteSharedFiles(): Promise<void>;
}

export const nativeShare: ShareAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
