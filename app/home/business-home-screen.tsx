import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";
import { WorkspaceSwitcherButton } from "@/app/settings/workspaces/workspace-switcher-button";
import { FloatingAddButton } from "@/components/ui/floating-add-button";
import { TabHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAccount, useMembership } from "@/hooks/use-account";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNowMs } from "@/hooks/use-now";
import { useRefreshTags } from "@/hooks/use-refresh-tags";
import { useAppSelector } from "@/hooks/use-store";
import { useGetHomeSummaryQuery } from "@/lib/api/home";
import { formatDate } from "@/lib/format/date";
import { formatFetchTime } from "@/lib/format/fetch-time";
import { getTimeZoneLabel } from "@/lib/format/time";
import { selectCachedBusinesses } from "@/lib/store/client-cache-slice";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { HomeContent } from "./home-content";
import { HomePlaceholder } from "./home-placeholder";

/** A booking ends, and becomes unmarked, without any write that a live update could announce. */
const POLLING_OPTIONS = { pollingInterval: millisecondsInMinute, skipPollingIfUnfocused: true };

export function BusinessHomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { id: businessId, name, timeZone } = useMembership().business;
  const hasSeveralBusinesses = useAccount().memberships.length > 1;
  const isAlsoClient = useAppSelector((state) => Boolean(selectCachedBusinesses(state)?.length));
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const today = toLocalDate(nowMs, timeZone);
  const calendar = useCalendarColumns(today);
  const summaryQuery = useGetHomeSummaryQuery(businessId, POLLING_OPTIONS);
  const refreshHome = useRefreshTags(["Schedule"]);

  const timeZoneLabel = getTimeZoneLabel(nowMs, timeZone);
  const overline = timeZoneLabel ? `${formatDate(today, "short")} · ${timeZoneLabel}` : formatDate(today, "long");
  const fetchTimeLabel = calendar.fetchedAtMs ? formatFetchTime(calendar.fetchedAtMs, today, timeZone) : undefined;
  const hasRefreshFailed = isOnline && [calendar, summaryQuery].some(({ error, isFetching }) => error && !isFetching);
  // On a day without bookings, the summary decides between the checklist and the empty state.
  const needsSummary =
    isOnline && summaryQuery.isLoading && calendar.columns.every(({ bookings }) => bookings.length === 0);

  return (
    <Screen
      header={
        <TabHeader title={name} overline={overline}>
          {(hasSeveralBusinesses || isAlsoClient) && <WorkspaceSwitcherButton />}
          <IconButton icon="qr-code-2" label="Show QR code" onPress={() => navigate("BookingCode")} />
        </TabHeader>
      }
      floatingButton={<FloatingAddButton label="New booking" onPress={() => navigate("NewBooking", { date: today })} />}
      offlineMessage={fetchTimeLabel}
      onRefresh={refreshHome}
    >
      {hasRefreshFailed && fetchTimeLabel !== undefined && (
        <Notice
          tone="warning"
          icon="sync-problem"
          title="Can’t refresh."
          message="Some of this may be out of date."
          action={{ label: "Retry", onPress: refreshHome }}
        />
      )}
      {calendar.status === "ready" && !needsSummary ? (
        <HomeContent today={today} nowMs={nowMs} columns={calendar.columns} summary={summaryQuery.currentData} />
      ) : (
        <HomePlaceholder calendar={calendar} onRetry={refreshHome} />
      )}
    </Screen>
  );
}
