import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BookingCodePanel } from "@/app/business/booking-code-panel";
import { WorkingHoursMenuRow } from "@/app/hours/working-hours-menu-row";
import type { ScreenProps } from "@/app/navigation/stack";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useAppSelector } from "@/hooks/use-store";
import { selectMembership } from "@/lib/store/account-slice";

export function SetupCompleteScreen({ navigation, route }: ScreenProps<"SetupComplete">): ReactNode {
  const { business } = route.params;
  const membership = useAppSelector(selectMembership);
  // False only if the connection dropped before the account was refreshed.
  const isBusinessLoaded = membership?.businessId === business.id;

  return (
    <Screen
      footer={
        isBusinessLoaded ? (
          <Button label="Add your services" onPress={() => navigation.replace("Services")} />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <View style={styles.introduction}>
        <Text variant="title" role="heading" align="center">
          {business.name} is ready
        </Text>
        <Text color="textSecondary" align="center">
          Clients scan or type this code to book.
        </Text>
      </View>
      <BookingCodePanel business={business} />
      {isBusinessLoaded && (
        <ListGroup>
          <WorkingHoursMenuRow title="Your hours" staffId={membership.staffId} />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.smallGap, paddingTop: 24, paddingBottom: 4 } });
