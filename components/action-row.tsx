import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { getRowLabel, RowContent, type RowContentProps } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTheme } from "@/hooks/use-theme";

interface ActionRowProps extends RowContentProps {
  isPending?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A menu row that starts a request. It is disabled while the app is offline. */
export function ActionRow({
  isPending = false,
  isDisabled = false,
  trailing,
  onPress,
  ...content
}: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  const isEnabled = useIsOnline() && !isDisabled;
  return (
    <Touchable
      label={getRowLabel(content)}
      disabled={!isEnabled || isPending}
      aria-busy={isPending}
      onPress={() => onPress()}
      style={!isEnabled && !isPending && styles.disabled}
    >
      <RowContent
        {...content}
        trailing={isPending ? <ActivityIndicator color={colors.primary} aria-hidden /> : trailing}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.55 } });
