import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StaffAvatar } from "@/components/staff-avatar";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useListTeamTimeOffQuery } from "@/lib/api/time-off";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "./staff-status";
import { STAFF_STATUS_BADGES } from "./staff-status-badges";
import { summarizeNextTimeOff } from "./team-summaries";

interface StaffMemberRowProps {
  staffMember: StaffMember;
  /** Today's load, or when the person is back. The phrases share a line if they fit. */
  summary: string[];
  /** The booked part of today's working time, 0 to 1. Omitted for someone who is not working. */
  bookedFraction?: number;
}

export function StaffMemberRow({ staffMember, summary, bookedFraction }: StaffMemberRowProps): ReactNode {
  const navigation = useNavigation();
  const { id, name, title, colour, bookable } = staffMember;
  const { timeZone } = useMembership().business;
  const today = useToday(timeZone);
  const { currentData: teamTimeOff } = useListTeamTimeOffQuery(staffMember.businessId);
  const timeOff = teamTimeOff?.items.filter(({ staffId }) => staffId === id) ?? [];
  const nextTimeOff = summarizeNextTimeOff(timeOff, timeZone, today);
  const badge = STAFF_STATUS_BADGES[getStaffStatus(staffMember)];
  // Without a job title or a badge, nothing would name the role.
  const roleLabel = title || (badge ? "" : "Staff");
  const subtitle = [roleLabel, !bookable && "Not bookable"].filter(Boolean).join(" · ");
  return (
    <Touchable
      label={[name, badge?.label, subtitle, summary.join(" · "), nextTimeOff].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("StaffProfile", { staffId: id })}
      style={styles.row}
    >
      <StaffAvatar staffMember={staffMember} size={48} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {subtitle !== "" && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {bookedFraction !== undefined && <ProgressBar fraction={bookedFraction} colour={colour} />}
        <View style={styles.summary}>
          {summary.map((phrase) => (
            <Text key={phrase} variant="secondary" color="textSecondary">
              {phrase}
            </Text>
          ))}
        </View>
        {nextTimeOff !== null && (
          <Text variant="secondary" color="primaryText">
            {nextTimeOff}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, marginRight: -4, paddingVertical: SPACING.card },
  text: { flex: 1, gap: 1 },
  nameLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.smallGap, rowGap: 2 },
  summary: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.smallGap },
  name: { flexShrink: 1 },
});
