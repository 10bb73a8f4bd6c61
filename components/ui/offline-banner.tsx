import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsOnline } from "@/hooks/use-is-online";
import { defineStyles } from "@/hooks/use-theme";
import { Notice } from "./notice";

export function OfflineBanner({ message = "Reconnect to make changes." }: { message?: string }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Notice tone="warning" icon="cloud-off" title="You’re offline." message={message} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({ banner: { paddingHorizontal: 6, backgroundColor: colors.warningFill } }));
