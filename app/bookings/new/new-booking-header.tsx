import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { StackParamList } from "@/app/navigation/stack";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";

/** Below this width, divided by the text size, the full label would truncate the title. */
const MIN_FULL_LABEL_WIDTH = 320;

export function NewBookingHeader({ timeOffParams }: { timeOffParams: StackParamList["TimeOffForm"] }): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Header title="New booking" navigationButton="close">
      <Button
        label={width / fontScale >= MIN_FULL_LABEL_WIDTH ? "Block this time" : "Block"}
        accessibilityLabel="Block this time"
        variant="text"
        size="inline"
        requiresNetwork
        onPress={() => navigation.dispatch(StackActions.replace("TimeOffForm", timeOffParams))}
      />
    </Header>
  );
}
