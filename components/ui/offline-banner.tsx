import type { ReactNode } from "react";
import { View } from "react-native";
import { SIZES } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { defineStyles } from "@/hooks/use-theme";
import { Notice } from "./notice";

export function OfflineBanner({ message = "Reconnect to make changes." }: { message?: string }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <View style={styles.content}>
        <Notice tone="warning" icon="cloud-off" title="You’re offline." message={message} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: { alignItems: "center", backgroundColor: colors.warningFill },
  content: { width: "100%", maxWidth: SIZES.maxContentWidth, paddingHorizontal: 6 },
}));
