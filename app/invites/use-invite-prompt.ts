import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAccount } from "@/hooks/use-account";

/** Opens the user's invites after sign-in or launch, and when a first one arrives later. */
export function useInvitePrompt(): void {
  const navigation = useNavigation();
  const hasInvites = useAccount().invitations.length > 0;

  useEffect(() => {
    if (hasInvites) navigation.navigate("Invites");
  }, [hasInvites, navigation]);
}
