import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Icon } from "@/components/ui/icon";
import { getRowLabel, ListRow, type RowContentProps } from "@/components/ui/list-row";
import { showToast } from "@/components/ui/toast";

const MAPS_SEARCH_URL = Platform.OS === "ios" ? "maps://?q=" : "geo:0,0?q=";

/** A row that opens `address` in the phone's maps app. */
export function DirectionsRow({ address, ...content }: RowContentProps & { address: string }): ReactNode {
  async function openMaps(): Promise<void> {
    await openURL(MAPS_SEARCH_URL + encodeURIComponent(address)).catch(() =>
      showToast({ message: "Your maps app didn’t open.", isError: true }),
    );
  }

  return (
    <ListRow
      {...content}
      accessibilityLabel={`Directions to ${getRowLabel(content)}`}
      trailing={<Icon name="directions" size={24} />}
      hasChevron={false}
      onPress={openMaps}
    />
  );
}
