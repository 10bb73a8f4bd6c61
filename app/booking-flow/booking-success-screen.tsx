import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { AddToCalendarButton } from "@/app/appointments/add-to-calendar-button";
import { AppointmentSummary } from "@/app/appointments/appointment-summary";
import { describeReminders } from "@/app/appointments/appointment-text";
import { WorkConflictNotices } from "@/app/appointments/work-conflict-notices";
import type { ScreenProps } from "@/app/navigation/stack";
import { PushOfferCard } from "@/app/notifications/push-offer-card";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { RADII, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/use-store";
import { defineStyles } from "@/hooks/use-theme";
import { useGetBookingQuery } from "@/lib/api/bookings";
import { setWorkspace } from "@/lib/store/session-slice";
import type { Appointment } from "@/shared/schemas/booking";

const TITLES = { booked: "You’re booked", alreadyBooked: "You’re already booked", rescheduled: "Your new time is set" };

export type BookingOutcome = keyof typeof TITLES;

/** Reanimated skips the scale animation under reduced motion. */
function CheckMark(): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, { duration: 500, dampingRatio: 0.6 })), [scale]);
  return (
    <Animated.View style={[styles.outerCircle, animatedStyle]}>
      <View style={styles.innerCircle}>
        <Icon name="check" size={48} color="onPrimary" />
      </View>
    </Animated.View>
  );
}

/** Reads the reminders that the server scheduled. Returns null until those of this version have loaded. */
function useReminderMessage(appointment: Appointment): string | null {
  const { currentData: detail } = useGetBookingQuery(appointment.id);
  if (!detail || detail.version < appointment.version) return null;
  return describeReminders(detail) ?? "Your confirmation is on its way by email.";
}

export function BookingSuccessScreen({ navigation, route }: ScreenProps<"BookingSuccess">): ReactNode {
  const { appointment, outcome } = route.params;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const reminderMessage = useReminderMessage(appointment);

  /** A link can start the flow from a business workspace, whose Home does not list the user's own appointments. */
  function openClientHome(): void {
    dispatch(setWorkspace({ type: "client" }));
    navigation.popTo("Tabs", { screen: "HomeTab" });
  }

  return (
    <Screen
      footer={
        <>
          <AddToCalendarButton appointment={appointment} />
          <Button label="Done" onPress={openClientHome} />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <CheckMark />
          <Text variant="title" role="heading" align="center">
            {TITLES[outcome]}
          </Text>
          <Text color="textSecondary" align="center" style={styles.reminder}>
            {reminderMessage}
          </Text>
        </View>
        {outcome === "alreadyBooked" && (
          <Notice message="Your earlier try went through, so we didn’t book a second time." />
        )}
        <AppointmentSummary appointment={appointment} />
        <WorkConflictNotices appointment={appointment} />
        <PushOfferCard audience="client" />
      </View>
    </Screen>
  );
}

const useStyles = defineStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.gap, paddingTop: SPACING.page },
  heading: { alignItems: "center", gap: 6, marginBottom: SPACING.gap },
  outerCircle: { marginBottom: SPACING.smallGap, padding: 20, borderRadius: RADII.pill, backgroundColor: colors.fill },
  innerCircle: { padding: 16, borderRadius: RADII.pill, backgroundColor: colors.primary },
  reminder: { minHeight: TYPOGRAPHY.body.lineHeight },
}));
