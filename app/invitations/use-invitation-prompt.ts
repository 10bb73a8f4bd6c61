import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAccount } from "@/hooks/use-account";

/** Opens the user's invites after sign-in or launch, and when a first one arrives later. */
export function useInvitationPrompt(): void {
  const navigation = useNavigation();
  const hasInvitations = useAccount().invitations.length > 0;

  useEffect(() => {
    if (hasInvitations) navigation.navigate("Invitations");
  }, [hasInvitations, navigation]);
}
