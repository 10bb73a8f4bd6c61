import type { ReactNode } from "react";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { ErrorState } from "@/components/ui/error-state";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/components/ui/skeleton";
import { RADII } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useGetAccountQuery } from "@/lib/api/account";
import { NoInvitesState } from "./no-invites-state";
import { ReceivedInviteCard } from "./received-invite-card";

function StaffFeatures(): ReactNode {
  return (
    <>
      <SectionLabel label="When you join" />
      <ListGroup>
        <ListRow icon="calendar-today" title="Your own calendar" subtitle="See, add and move your bookings" />
        <ListRow icon="schedule" title="Your hours" subtitle="Set shifts, breaks and time off" />
        <ListRow icon="notifications" title="Instant updates" subtitle="Hear when a client books or cancels" />
      </ListGroup>
    </>
  );
}

function InviteSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={236} radius={RADII.hero} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

export function InvitesScreen({ navigation }: ScreenProps<"Invites">): ReactNode {
  const invites = useAccount().invitations;
  // The stored account can predate the invite whose link opened this screen.
  const { error, isFetching, refetch } = useGetAccountQuery(undefined, { refetchOnMountOrArgChange: true });

  function handleDeclined(): void {
    if (invites.length === 1) goBackIfFocused(navigation);
  }

  function renderContent(): ReactNode {
    if (invites.length > 0) {
      return (
        <>
          {invites.map((invite) => (
            <ReceivedInviteCard key={invite.staffId} invite={invite} onDeclined={handleDeclined} />
          ))}
          <StaffFeatures />
        </>
      );
    }
    if (error) return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
    return isFetching ? <InviteSkeleton /> : <NoInvitesState onCheckAgain={refetch} />;
  }

  return (
    <Screen onRefresh={refetch} header={<Header title="Join a team" navigationButton="close" />}>
      {renderContent()}
    </Screen>
  );
}
