import { useState, type ReactNode } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "@/hooks/use-theme";

type PullToRefreshProps = Omit<RefreshControlProps, "refreshing" | "onRefresh"> & { onRefresh: () => unknown };

/** A `refreshControl` that spins until `onRefresh` settles. Android passes it the scroll view as `children`. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
