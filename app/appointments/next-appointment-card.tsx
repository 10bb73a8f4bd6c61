import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { ForestCard } from "@/components/ui/forest-card";
import { Text } from "@/components/ui/text";
import { useContactActions } from "@/components/use-contact-actions";
import { SPACING } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { formatRelativeDate } from "@/lib/format/date";
import { formatZonedTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Appointment } from "@/shared/schemas/booking";
import { getAppointmentPhase } from "./appointment-phase";
import { getStartDate } from "./appointment-text";
import { DateTile } from "./date-tile";

export function NextAppointmentCard({ appointment, nowMs }: { appointment: Appointment; nowMs: number }): ReactNode {
  const { id: bookingId, business, serviceName, staffName, startAt } = appointment;
  const navigation = useNavigation();
  const { callPhone } = useContactActions();
  const canReschedule = useIsOnline() && getAppointmentPhase(appointment, nowMs) === "changeable";
  const date = getStartDate(appointment);
  const dayName = formatRelativeDate(date, toLocalDate(nowMs, business.timeZone), "weekday");

  return (
    <ForestCard>
      <View style={styles.summary}>
        <DateTile date={date} variant="onForest" />
        <View accessible style={styles.text}>
          <Text variant="label" color="onForestAccent">
            {dayName}, {formatZonedTime(startAt, business.timeZone)}
          </Text>
          <Text variant="heading" color="onForest" numberOfLines={2}>
            {serviceName}
          </Text>
          <Text variant="secondary" color="onForestSecondary" numberOfLines={3}>
            {business.name} · with {getShortName(staffName)}
          </Text>
        </View>
      </View>
      <EqualColumns>
        <Button
          label="View details"
          variant="onForest"
          size="compact"
          onPress={() => navigation.navigate("Appointment", { bookingId })}
        />
        {canReschedule ? (
          <Button
            label="Reschedule"
            variant="onForestSecondary"
            size="compact"
            onPress={() => navigation.navigate("Reschedule", { appointment })}
          />
        ) : (
          <Button
            label="Call"
            accessibilityLabel={`Call ${business.name}`}
            icon="call"
            variant="onForestSecondary"
            size="compact"
            onPress={() => callPhone(business.phone)}
          />
        )}
      </EqualColumns>
    </ForestCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  text: { flex: 1, gap: 1 },
});
