import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { ForestCard } from "@/components/ui/forest-card";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { SPACING } from "@/constants/theme";
import { useConfirm } from "@/hooks/use-confirm";
import { useAppDispatch } from "@/hooks/use-store";
import { useAcceptInviteMutation, useDeclineInviteMutation } from "@/lib/api/invites";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { openNewBusiness } from "@/lib/store/session-thunks";
import type { Invite } from "@/shared/schemas/user";
import { getInviterName } from "./get-inviter-name";

interface ReceivedInviteCardProps {
  invite: Invite;
  onDeclined: () => void;
}

export function ReceivedInviteCard({ invite, onDeclined }: ReceivedInviteCardProps): ReactNode {
  const { staffId, businessName, title } = invite;
  const inviterName = getInviterName(invite);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [acceptInvite, acceptance] = useAcceptInviteMutation();
  const [declineInvite, { isLoading: isDeclining }] = useDeclineInviteMutation();
  const isJoining = acceptance.isLoading || acceptance.isSuccess;

  async function handleAccept(): Promise<void> {
    const { data: staffMember, error } = await acceptInvite(staffId);
    if (!staffMember) return showErrorToast(error);
    await dispatch(openNewBusiness(staffMember.businessId));
    playOutcomeHaptic("success");
    navigation.navigate("Tabs", { screen: "HomeTab" }, { pop: true });
    showToast({ message: `Welcome to ${businessName}.` });
  }

  async function handleDecline(): Promise<void> {
    const shouldDecline = await confirm({
      title: "Decline this invite?",
      message: `${inviterName} will see that you declined. To join later, you’ll need a new invite.`,
      confirmLabel: "Decline invite",
      isDestructive: true,
    });
    if (!shouldDecline) return;
    const { error } = await declineInvite(staffId);
    if (error) return showErrorToast(error);
    onDeclined();
    showToast({ message: "Invite declined." });
  }

  return (
    <ForestCard style={styles.card}>
      <Logo size={34} />
      <View style={styles.text}>
        <Text color="onForestSecondary">{inviterName} invited you to join</Text>
        <Text variant="title" color="onForest" role="heading">
          {businessName}
        </Text>
        {title !== "" && (
          <Text variant="bodyStrong" color="onForestAccent">
            as {title}
          </Text>
        )}
      </View>
      <EqualColumns>
        <Button
          label="Accept"
          accessibilityLabel={`Accept invite from ${businessName}`}
          variant="onForest"
          requiresNetwork
          isPending={isJoining}
          onPress={handleAccept}
        />
        <Button
          label="Decline"
          accessibilityLabel={`Decline invite from ${businessName}`}
          variant="onForestSecondary"
          requiresNetwork
          isPending={isDeclining}
          onPress={handleDecline}
        />
      </EqualColumns>
    </ForestCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.page, padding: 20 }, text: { gap: 2 } });
