import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EqualColumns } from "@/components/ui/equal-columns";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useResendInviteMutation } from "@/lib/api/invites";
import { getShortName } from "@/shared/format/name";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "../staff-status";

function describeInvite(staffMember: StaffMember): { title: string; message: string } | null {
  const name = getShortName(staffMember.name);
  switch (getStaffStatus(staffMember)) {
    case "invited":
      return {
        title: `Waiting for ${name} to join`,
        message: `The invite went to ${staffMember.email}. You can already set their hours and book them.`,
      };
    case "declined":
      return {
        title: `${name} declined the invite`,
        message: `It went to ${staffMember.email}. Their hours and bookings stay.`,
      };
    case "notInvited":
      return {
        title: `Invite ${name} to the app`,
        message: "With an invite they see their own calendar and hear about new bookings.",
      };
    case "accountDeleted":
      return {
        title: "This person deleted their account",
        message: "Reassign their upcoming bookings, then remove them from your team.",
      };
    default:
      return null;
  }
}

/** Explains why a staff member has no access to the app, and offers the next step. Renders nothing if they have. */
export function InviteStatusCard({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const navigation = useNavigation();
  const [resendInvite, { isLoading }] = useResendInviteMutation();
  const description = describeInvite(staffMember);
  if (!description) return null;

  async function handleResend(): Promise<void> {
    const { error } = await resendInvite(staffMember.id);
    if (error) showErrorToast(error);
    else showToast({ message: `Invite sent to ${staffMember.email}.` });
  }

  return (
    <Card>
      <View style={styles.text}>
        <Text variant="bodyStrong">{description.title}</Text>
        <Text variant="secondary" color="textSecondary">
          {description.message}
        </Text>
      </View>
      {getStaffStatus(staffMember) !== "accountDeleted" && (
        <EqualColumns>
          {staffMember.email !== null && (
            <Button label="Resend invite" size="compact" requiresNetwork isPending={isLoading} onPress={handleResend} />
          )}
          <Button
            label={staffMember.email ? "Change email" : "Add email"}
            variant="secondary"
            size="compact"
            requiresNetwork
            onPress={() => navigation.navigate("StaffContactForm", { staffMember })}
          />
        </EqualColumns>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: 2 } });
