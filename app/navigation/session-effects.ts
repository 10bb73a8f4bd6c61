import { useCalendarPrefetch } from "@/app/calendar/use-calendar-prefetch";
import { useInvitePrompt } from "@/app/invites/use-invite-prompt";
import { useAppIconBadge } from "@/app/notifications/use-app-icon-badge";
import { useDeviceRegistration } from "@/app/notifications/use-device-registration";
import { useNotificationTaps } from "@/app/notifications/use-notification-taps";
import { useSetupPrompt } from "@/app/setup/use-setup-prompt";
import { useLiveUpdates } from "@/app/use-live-updates";
import { useGetAccountQuery } from "@/lib/api/account";
import { useMembershipLossToast } from "./use-membership-loss-toast";
import { usePendingLink } from "./use-pending-link";

/** Runs the background work of a signed-in user. It is mounted once per session, when navigation is ready. */
export function SessionEffects(): null {
  useGetAccountQuery();
  useSetupPrompt();
  useInvitePrompt();
  useMembershipLossToast();
  usePendingLink();
  useCalendarPrefetch();
  useLiveUpdates();
  useAppIconBadge();
  useDeviceRegistration();
  useNotificationTaps();
  return null;
}
