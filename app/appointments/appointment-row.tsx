import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatRelativeDate } from "@/lib/format/date";
import { formatZonedTime } from "@/lib/format/time";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Appointment } from "@/shared/schemas/booking";
import { getAppointmentPhase, isUpcoming, PHASE_BADGES } from "./appointment-phase";
import { formatAppointmentStart, getStartDate } from "./appointment-text";
import { DateTile } from "./date-tile";

export function AppointmentRow({ appointment, nowMs }: { appointment: Appointment; nowMs: number }): ReactNode {
  const { id, serviceName, startAt, business } = appointment;
  const navigation = useNavigation();
  const date = getStartDate(appointment);
  const dayName = formatRelativeDate(date, toLocalDate(nowMs, business.timeZone), "shortWeekday");
  const phase = getAppointmentPhase(appointment, nowMs);
  const badge = phase === "cancelled" || phase === "missed" ? PHASE_BADGES[phase] : undefined;

  return (
    <ListRow
      leading={
        <View aria-hidden>
          <DateTile date={date} variant={isUpcoming(appointment, nowMs) ? "upcoming" : "past"} />
        </View>
      }
      title={serviceName}
      accessibilityLabel={[serviceName, formatAppointmentStart(appointment), business.name, badge?.label]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("Appointment", { bookingId: id })}
    >
      <Text variant="secondary">{`${dayName}, ${formatZonedTime(startAt, business.timeZone)}`}</Text>
      <Text variant="secondary" color="textSecondary" numberOfLines={1}>
        {business.name}
      </Text>
      {badge && (
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: "flex-start", marginTop: 3 } });
