import { useNavigation } from "@react-navigation/native";
import type { IconName } from "@/constants/icon-name";
import { useMembership } from "@/hooks/use-account";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsSetupStepDone } from "@/lib/store/setup-checklist-slice";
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
  const { businessId, staffId, role } = useMembership();
  const hasCheckedHours = useAppSelector((state) => selectIsSetupStepDone(state, businessId, "checkHours"));
  const hasSharedCode = useAppSelector((state) => selectIsSetupStepDone(state, businessId, "shareCode"));
  if (role !== "owner" || !setup || (setup.hasService && setup.hasBooking)) return null;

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
      onPress: () => navigate("WorkingHours", { staffId }),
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
