import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { EqualColumns } from "@/components/ui/equal-columns";
import { Header } from "@/components/ui/header";
import { ProfileHeadingSkeleton } from "@/components/ui/profile-heading";
import { Screen } from "@/components/ui/screen";
import { SkeletonBlock, SkeletonRows } from "@/components/ui/skeleton";
import { RADII, SIZES } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { isApiError } from "@/lib/api/api-error";
import { useGetClientQuery } from "@/lib/api/clients";
import { ClientMenu } from "./client-menu";
import { ClientSummary } from "./client-summary";
import { ClientVisits } from "./client-visits";
import { ListPlaceholder } from "./list-placeholder";

const COLUMN_INDEXES = [0, 1, 2];

function ProfileSkeleton(): ReactNode {
  return (
    <>
      <ProfileHeadingSkeleton />
      <EqualColumns>
        {COLUMN_INDEXES.map((index) => (
          <SkeletonBlock key={index} height={SIZES.touchTarget} radius={RADII.button} />
        ))}
      </EqualColumns>
      <EqualColumns>
        {COLUMN_INDEXES.map((index) => (
          <SkeletonBlock key={index} height={68} radius={RADII.card} />
        ))}
      </EqualColumns>
      <SkeletonRows rowCount={3} />
    </>
  );
}

export function ClientProfileScreen({ navigation, route }: ScreenProps<"ClientProfile">): ReactNode {
  const { role } = useMembership();
  const clientQuery = useGetClientQuery(route.params.clientId);
  const isDeleted = isApiError(clientQuery.error, "not_found");
  const client = isDeleted ? undefined : clientQuery.currentData;

  return (
    <Screen
      layout="fixed"
      header={
        <Header title="Client">
          {client && (
            <Button
              label="Edit"
              variant="secondary"
              size="pill"
              requiresNetwork
              onPress={() => navigation.navigate("ClientForm", { client })}
            />
          )}
          {client && role === "owner" && <ClientMenu client={client} />}
        </Header>
      }
    >
      {client ? (
        <ClientVisits client={client} header={<ClientSummary client={client} />} onRefresh={clientQuery.refetch} />
      ) : (
        <ListPlaceholder onRefresh={clientQuery.refetch}>
          {isDeleted ? (
            <EmptyState
              shape="people"
              icon="person-off"
              title="This client is no longer here"
              message="They were erased or merged with another client."
              action={{ label: "Go back", variant: "secondary", onPress: navigation.goBack }}
            />
          ) : (
            <QueryContent query={clientQuery} skeleton={<ProfileSkeleton />}>
              {() => null}
            </QueryContent>
          )}
        </ListPlaceholder>
      )}
    </Screen>
  );
}
