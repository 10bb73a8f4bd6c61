import { useNavigation } from "@react-navigation/native";
import { useDueTexts } from "@/app/texts/use-due-texts";
import type { IconName } from "@/constants/icon-name";
import { formatCount } from "@/shared/format/count";
import { MAX_UNMARKED_COUNT, type HomeSummary } from "@/shared/schemas/home";

interface AttentionItem {
  id: string;
  count: number;
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function formatUnmarkedCount(unmarkedCount: number): string {
  return unmarkedCount === MAX_UNMARKED_COUNT ? `${unmarkedCount}+ bookings` : formatCount(unmarkedCount, "booking");
}

/** Returns what needs attention, most urgent first. */
export function useAttentionItems({ deletedAccounts, outsideHoursCount, unmarkedCount }: HomeSummary): AttentionItem[] {
  const { navigate } = useNavigation();
  const textCount = useDueTexts().currentData?.items.length ?? 0;

  const items: AttentionItem[] = [
    ...deletedAccounts.map(({ staffId, bookingCount }): AttentionItem => ({
      id: staffId,
      count: bookingCount,
      icon: "person-off",
      title: `${formatCount(bookingCount, "booking")} to reassign`,
      subtitle: "A team member deleted their account",
      onPress: () => navigate("ReassignBookings", { staffId }),
    })),
    {
      id: "texts",
      count: textCount,
      icon: "sms",
      title: `${formatCount(textCount, "text")} to send`,
      subtitle: "Reminders from your phone",
      onPress: () => navigate("TextsToSend"),
    },
    {
      id: "outside_hours",
      count: outsideHoursCount,
      icon: "warning-amber",
      title: `${formatCount(outsideHoursCount, "booking")} outside hours`,
      subtitle: "Keep, move or cancel",
      onPress: () => navigate("BookingsNeedingAttention", { reason: "outside_hours" }),
    },
    {
      id: "unmarked",
      count: unmarkedCount,
      icon: "task-alt",
      title: `${formatUnmarkedCount(unmarkedCount)} to mark`,
      subtitle: "Completed or no-show?",
      onPress: () => navigate("BookingsNeedingAttention", { reason: "unmarked" }),
    },
  ];
  return items.filter(({ count }) => count > 0);
}
