import { useNavigation } from "@react-navigation/native";
import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { parseAppLink } from "@/lib/links/parse-app-link";
import { selectPendingLink, setPendingLink } from "@/lib/store/pending-link-slice";

/** Stores the link that launched the app and each later one, whether or not a user is signed in. */
export function useIncomingLinks(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function storeLink(url: string | null): void {
      const link = url && parseAppLink(url);
      if (link) dispatch(setPendingLink(link));
    }
    void getInitialURL().then(storeLink);
    const subscription = addEventListener("url", ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, [dispatch]);
}

/** Opens the stored link. It requires a signed-in user. */
export function usePendingLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const link = useAppSelector(selectPendingLink);
  useEffect(() => {
    if (!link) return;
    dispatch(setPendingLink(null));
    if (link.type === "business") navigation.navigate("AddBusiness", { code: link.code });
    if (link.type === "appointment") navigation.navigate("Appointment", { bookingId: link.bookingId });
    if (link.type === "invite") navigation.navigate("Invites");
  }, [link, dispatch, navigation]);
}
