import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "../staff-status";
import { STAFF_STATUS_BADGES } from "../staff-status-badges";
import { PROFILE_PHOTO_SIZE, StaffPhotoButton } from "./staff-photo-button";

export function ProfileSummary({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const badge = STAFF_STATUS_BADGES[getStaffStatus(staffMember)];
  return (
    <View style={styles.summary}>
      <StaffPhotoButton staffMember={staffMember} />
      <View style={styles.text}>
        <Text variant="heading" role="heading">
          {staffMember.name}
        </Text>
        {staffMember.title !== "" && <Text color="textSecondary">{staffMember.title}</Text>}
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
      </View>
    </View>
  );
}

export function ProfileSummarySkeleton(): ReactNode {
  return (
    <View style={styles.summary}>
      <SkeletonBlock width={PROFILE_PHOTO_SIZE} height={PROFILE_PHOTO_SIZE} radius={RADII.pill} />
      <SkeletonBlock width="45%" height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.page, paddingVertical: 4 },
  text: { flex: 1, gap: 2 },
  badge: { alignSelf: "flex-start", marginTop: 4 },
});
