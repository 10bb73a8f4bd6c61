import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { StackParamList } from "@/app/navigation/stack";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";

export function NewBookingHeader({ timeOffParams }: { timeOffParams: StackParamList["TimeOffForm"] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Header title="New booking" navigationButton="close">
      <Button
        label="Block this time"
        variant="text"
        size="inline"
        requiresNetwork
        onPress={() => navigation.dispatch(StackActions.replace("TimeOffForm", timeOffParams))}
      />
    </Header>
  );
}
