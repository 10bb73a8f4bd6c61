import type { ReactNode } from "react";
import { View } from "react-native";
import { ForestCard } from "@/components/ui/forest-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icon-name";
import { RADII } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";

interface HeroCardProps {
  overline: string;
  title: string;
  detail: string;
  /** Replaces the chevron on a card that cannot be pressed. */
  icon?: IconName;
}

export function HeroCard({ overline, title, detail, icon }: HeroCardProps): ReactNode {
  const styles = useStyles();
  return (
    <ForestCard style={styles.card}>
      <View style={styles.text}>
        <Text variant="label" color="onForestAccent">
          {overline}
        </Text>
        <Text variant="title" color="onForest" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text color="onForest">{detail}</Text>
      </View>
      {icon ? (
        <Icon name={icon} size={36} color="leaf" />
      ) : (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="onForest" />
        </View>
      )}
    </ForestCard>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 2 },
  chevron: { padding: 9, borderRadius: RADII.pill, backgroundColor: colors.onForestFill },
}));
