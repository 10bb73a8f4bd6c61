import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectPendingLink, setPendingLink } from "@/lib/store/pending-link-slice";
import { openAboveTabs } from "./open-above-tabs";

/** Opens the link that `useIncomingLinks` stored. It requires a signed-in user. */
export function usePendingLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const link = useAppSelector(selectPendingLink);
  useEffect(() => {
    if (!link) return;
    dispatch(setPendingLink(null));
    if (link.type === "business") openAboveTabs("AddBusiness", { code: link.code });
    if (link.type === "appointment") openAboveTabs("Appointment", { bookingId: link.bookingId });
    if (link.type === "invite") navigation.navigate("Invites");
  }, [link, dispatch, navigation]);
}
