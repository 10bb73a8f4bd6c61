import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { openAboveTabs } from "@/app/navigation/open-above-tabs";
import { showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useMarkInboxReadMutation } from "@/lib/api/inbox";
import { selectMembership } from "@/lib/store/account-slice";
import { setWorkspace } from "@/lib/store/session-slice";
import type { PushData } from "@/shared/schemas/push";

/** Opens the booking of a tapped notification, switching to its business first if another workspace is on screen. */
export function useNotificationTaps(): void {
  const { push } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { memberships } = useAccount();
  const currentBusinessId = useAppSelector((state) => selectMembership(state)?.businessId);
  const [markInboxRead] = useMarkInboxReadMutation();
  /** The screens of a business exist only after the render that switches to it. */
  const deferredTapRef = useRef<PushData>(null);

  const openTeamBooking = useEffectEvent(({ businessId, bookingId }: PushData) => {
    if (bookingId === null) return navigation.navigate("Tabs", { screen: "InboxTab" }, { pop: true });
    // `navigate` would reuse an open detail screen, with the state of its previous booking.
    navigation.dispatch(StackActions.push("BookingDetail", { bookingId }));
    void markInboxRead({ businessId, bookingId });
  });

  const handleTap = useEffectEvent((data: PushData) => {
    const { audience, businessId, bookingId } = data;
    if (audience === "client") {
      if (bookingId !== null) openAboveTabs("Appointment", { bookingId });
    } else if (businessId === currentBusinessId) {
      openTeamBooking(data);
    } else if (memberships.some((membership) => membership.businessId === businessId)) {
      deferredTapRef.current = data;
      dispatch(setWorkspace({ type: "business", businessId }));
    } else {
      showToast({ message: "You’re no longer on the team that has this booking.", isError: true });
    }
  });

  useEffect(() => {
    if (deferredTapRef.current) openTeamBooking(deferredTapRef.current);
    deferredTapRef.current = null;
  }, [currentBusinessId]);

  useEffect(() => push.subscribeToTaps((data) => handleTap(data)), [push]);
}
