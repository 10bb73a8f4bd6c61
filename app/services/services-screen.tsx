import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Button, type ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useMembership } from "@/hooks/use-account";
import { useListServicesQuery } from "@/lib/api/services";
import { ServiceList } from "./service-list";

export function ServicesScreen({ navigation }: ScreenProps<"Services">): ReactNode {
  const servicesQuery = useListServicesQuery(useMembership().businessId);

  function addService(): void {
    navigation.navigate("ServiceForm", {});
  }
  const addAction: ButtonProps = { label: "Add service", icon: "add", requiresNetwork: true, onPress: addService };

  return (
    <Screen
      onRefresh={servicesQuery.refetch}
      header={
        <Header title="Services">
          <IconButton icon="add" label="New service" variant="primary" requiresNetwork onPress={addService} />
        </Header>
      }
    >
      <QueryContent query={servicesQuery} skeleton={<SkeletonRows rowCount={4} hasIcons={false} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              shape="list"
              icon="add"
              title="Add your first service"
              message="Say what you offer, how long it takes and what it costs."
              action={addAction}
            />
          ) : (
            <>
              <ServiceList services={items} />
              <Button variant="secondary" {...addAction} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
