import type { ReactNode } from "react";
import { View } from "react-native";
import { RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { Divider } from "./divider";

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a `ListGroup`, for virtualized lists, whose rows have no common parent. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  cell: {
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
