import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

export interface PhotoPickerAdapter {
  /** Lets the user choose a photo and crop it to a square. Returns the file's content, or null if they cancel. */
  pickPhoto(): Promise<ArrayBuffer | null>;
}

/** The system picker runs outside the app, so it needs no photo library permission. */
export const nativePhotoPicker: PhotoPickerAdapter = {
  async pickPhoto() {
    // Editing re-encodes a HEIC photo, which the server cannot decode, as JPEG.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.8,
    });
    const uri = assets?.[0]?.uri;
    return uri ? new File(uri).arrayBuffer() : null;
  },
};
