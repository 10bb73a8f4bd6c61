import { memo, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icon-name";
import { RADII, SPACING, type Tone } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useShowsStaffName } from "@/hooks/use-calendar-cache";
import { defineStyles } from "@/hooks/use-theme";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { BookingStatus } from "@/shared/schemas/booking";
import type { InboxItem } from "@/shared/schemas/inbox";
import { describeInboxItem, type DetailLine } from "./describe-inbox-item";
import { formatItemAge } from "./format-item-age";

interface Tile {
  icon: IconName;
  tone: Tone;
}

const CREATED_TILE: Tile = { icon: "event-available", tone: "primary" };

/** The tile of a change or cancellation, by the booking's status after it. */
const STATUS_TILES: Record<BookingStatus, Tile> = {
  confirmed: { icon: "edit-calendar", tone: "warning" },
  completed: { icon: "task-alt", tone: "primary" },
  no_show: { icon: "person-off", tone: "warning" },
  cancelled: { icon: "event-busy", tone: "danger" },
};

interface InboxRowProps {
  item: InboxItem;
  nowMs: number;
  onPress: (item: InboxItem) => void;
}

function getDetailLabel({ previous, current }: DetailLine): string {
  return previous ? `from ${previous} to ${current}` : current;
}

function DetailText({ previous, current }: DetailLine): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      {previous ? (
        <Text variant="secondary" color="textSecondary" style={[styles.value, styles.previousValue]}>
          {previous}
        </Text>
      ) : null}
      <Text variant="secondary" color={previous ? "text" : "textSecondary"} style={styles.value}>
        {previous ? `→ ${current}` : current}
      </Text>
    </View>
  );
}

export const InboxRow = memo(function InboxRow({ item, nowMs, onPress }: InboxRowProps): ReactNode {
  const styles = useStyles();
  const { timeZone, currency } = useMembership().business;
  const today = toLocalDate(nowMs, timeZone);
  const showsStaffName = useShowsStaffName(item.after.staffId);
  const { title, summary, details } = useMemo(
    () => describeInboxItem(item, { timeZone, currency, today, showsStaffName }),
    [item, timeZone, currency, today, showsStaffName],
  );
  const age = formatItemAge(item.createdAt, nowMs, timeZone);
  const isUnread = item.readAt === null;
  const label = [isUnread && "Unread", title, summary, ...details.map(getDetailLabel), age].filter(Boolean).join(", ");

  return (
    <Touchable label={label} onPress={() => onPress(item)} style={styles.row}>
      <IconTile {...(item.type === "created" ? CREATED_TILE : STATUS_TILES[item.after.status])} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant={isUnread ? "bodyStrong" : "body"} style={styles.title}>
            {title}
          </Text>
          <View style={styles.age}>
            <Text variant="secondary" color="textSecondary">
              {age}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </View>
        </View>
        <Text variant="secondary" color="textSecondary">
          {summary}
        </Text>
        {details.map((detail, index) => (
          <DetailText key={index} {...detail} />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: "row", gap: SPACING.gap, paddingVertical: SPACING.gap },
  text: { flex: 1, gap: 1 },
  titleLine: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
  age: { flexDirection: "row", alignItems: "center", gap: 6, paddingTop: 1 },
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
  detail: { flexDirection: "row", flexWrap: "wrap", columnGap: 4 },
  value: { flexShrink: 1 },
  previousValue: { textDecorationLine: "line-through" },
}));
