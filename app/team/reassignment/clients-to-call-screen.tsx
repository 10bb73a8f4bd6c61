import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { PhoneOnlyClientList } from "@/components/phone-only-client-list";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";

export function ClientsToCallScreen({ navigation, route }: ScreenProps<"ClientsToCall">): ReactNode {
  const { business } = useMembership();
  return (
    <Screen header={<Header title="Clients to call" />} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <PhoneOnlyClientList
        business={business}
        clients={route.params.clients}
        instructions="Call or text, so that nobody turns up for a cancelled booking."
        initialRowCount={20}
      />
    </Screen>
  );
}
