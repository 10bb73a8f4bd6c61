import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icon-name";
import { SIZES, SPACING, type Tone } from "@/constants/theme";
import { Icon } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  /** Shown in an icon tile, unless `leading` is given. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Defaults to true. */
  hasChevron?: boolean;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
}

export function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

export function RowContent({ title, subtitle, icon, tone, leading, trailing, children }: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

export function ListRow({
  onPress,
  hasChevron = true,
  accessibilityLabel,
  trailing,
  ...content
}: ListRowProps): ReactNode {
  if (!onPress) return <RowContent {...content} trailing={trailing} />;
  return (
    <Touchable label={accessibilityLabel ?? getRowLabel(content)} onPress={() => onPress()}>
      <RowContent
        {...content}
        trailing={
          <View style={[styles.trailing, hasChevron && styles.chevronOffset]}>
            {trailing}
            {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: SIZES.button, paddingVertical: 11 },
  text: { flex: 1, gap: 1 },
  trailing: { flexDirection: "row", alignItems: "center", gap: 4 },
  chevronOffset: { marginRight: -4 },
});
