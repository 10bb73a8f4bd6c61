import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { Card } from "./card";
import { EqualColumns, MAX_SIDE_BY_SIDE_FONT_SCALE } from "./equal-columns";
import { ListGroup } from "./list-group";
import { Text } from "./text";

/** Below this window width, three tiles in a row need a smaller label to keep it on one line. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

interface Stat {
  label: string;
  value: string;
}

function StatTile({ label, value }: Stat): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant={isNarrow ? "caption" : "secondary"} color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

function StatRow({ label, value }: Stat): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

/** Three figures side by side. With large system text they are the rows of one card. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return isSideBySide ? (
    <EqualColumns>
      {stats.map((stat, index) => (
        <StatTile key={index} {...stat} />
      ))}
    </EqualColumns>
  ) : (
    <ListGroup>
      {stats.map((stat, index) => (
        <StatRow key={index} {...stat} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: SPACING.gap, paddingRight: 4 },
  narrowTile: { paddingLeft: 9, paddingRight: 2 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.gap,
    paddingVertical: SPACING.smallGap,
  },
});
