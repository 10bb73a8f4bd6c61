import { useNavigation } from "@react-navigation/native";
import type { IconName } from "@/constants/icon-name";
import { useMembership } from "@/hooks/use-account";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { completeSetupStep, selectIsSetupStepDone } from "@/lib/store/setup-checklist-slice";
import type { SetupStatus } from "@/shared/schemas/home";

export interface SetupStep {
  icon: IconName;
  title: string;
  subtitle: string;
  isDone: boolean;
  onPress: () => void;
}

/** Returns the owner's checklist, or null once every step is done or the business takes bookings. */
export function useSetupSteps(setup: SetupStatus | undefined): SetupStep[] | null {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { businessId, staffId, role } = useMembership();
  const hasCheckedHours = useAppSelector((state) => selectIsSetupStepDone(state, businessId, "checkHours"));
  const hasSharedCode = useAppSelector((state) => selectIsSetupStepDone(state, businessId, "shareCode"));
  if (role !== "owner" || !setup || (setup.hasService && setup.hasBooking)) return null;

  function openHours(): void {
    dispatch(completeSetupStep({ businessId, step: "checkHours" }));
    navigate("WorkingHours", { staffId });
  }

  const steps: SetupStep[] = [
    {
      icon: "spa",
      title: "Add a service",
      subtitle: "What clients can book",
      isDone: setup.hasService,
      onPress: () => navigate("ServiceForm", {}),
    },
    {
      icon: "schedule",
      title: "Check your hours",
      subtitle: "When clients can book you",
      isDone: hasCheckedHours && setup.hasWorkingHours,
      onPress: openHours,
    },
    {
      icon: "qr-code-2",
      title: "Share your code",
      subtitle: "Send it, or print a poster",
      isDone: hasSharedCode,
      onPress: () => navigate("BookingCode"),
    },
  ];
  return steps.every(({ isDone }) => isDone) ? null : steps;
}
