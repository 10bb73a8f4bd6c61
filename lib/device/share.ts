import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface ShareAdapter {
  shareText(text: string): Promise<void>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
}

export const nativeShare: ShareAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};
