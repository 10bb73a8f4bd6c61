import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAccount } from "@/hooks/use-account";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectIsSetupRequested, setSetupRequested } from "@/lib/store/session-slice";

/** Opens business setup after sign-in for a user who chose "I run a business" and has no business or invite. */
export function useSetupPrompt(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSetupRequested = useAppSelector(selectIsSetupRequested);
  const { memberships, invitations } = useAccount();
  const hasBusiness = memberships.length > 0 || invitations.length > 0;

  useEffect(() => {
    if (!isSetupRequested) return;
    dispatch(setSetupRequested(false));
    if (!hasBusiness) navigation.navigate("BusinessSetup");
  }, [isSetupRequested, hasBusiness, dispatch, navigation]);
}
