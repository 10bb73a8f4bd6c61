import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { getRowLabel, ListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import type { HomeSummary } from "@/shared/schemas/home";
import { useAttentionItems } from "./use-attention-items";

interface AttentionSectionProps {
  summary: HomeSummary;
  /** Shows chips instead of rows, which keeps today's bookings in the initial viewport. */
  isCompact: boolean;
}

export function AttentionSection({ summary, isCompact }: AttentionSectionProps): ReactNode {
  const styles = useStyles();
  const items = useAttentionItems(summary);
  if (items.length === 0) return null;

  if (isCompact) {
    return (
      <View style={styles.chips}>
        {items.map((item) => (
          <Touchable key={item.id} label={getRowLabel(item)} onPress={item.onPress} style={styles.target}>
            <View style={styles.chip}>
              <Icon name={item.icon} size={16} color="warning" />
              <Text variant="label" color="warning" style={styles.label}>
                {item.title}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    );
  }
  return (
    <>
      <SectionTitle title="Needs attention" />
      <ListGroup>
        {items.map(({ id, icon, title, subtitle, onPress }) => (
          <ListRow key={id} icon={icon} tone="warning" title={title} subtitle={subtitle} onPress={onPress} />
        ))}
      </ListGroup>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.smallGap, marginVertical: -4 },
  target: { flexGrow: 1, maxWidth: "100%", minHeight: SIZES.touchTarget, justifyContent: "center", paddingVertical: 4 },
  label: { flexShrink: 1 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningFill,
  },
}));
