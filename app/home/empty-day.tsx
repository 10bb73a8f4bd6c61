import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import type { DaySummary } from "./summarize-day";

export function EmptyDay({ day: { isClosed, workingMin } }: { day: DaySummary }): ReactNode {
  const navigation = useNavigation();
  if (workingMin > 0) {
    return (
      <EmptyState
        shape="calendar"
        icon="event-available"
        title="No bookings today"
        message="Add one with the + button, or let clients book themselves."
        action={{
          label: "Share with clients",
          icon: "qr-code-2",
          variant: "secondary",
          onPress: () => navigation.navigate("BookingCode"),
        }}
      />
    );
  }
  return (
    <EmptyState
      shape="calendar"
      icon={isClosed ? "storefront" : "beach-access"}
      title={isClosed ? "Closed today" : "Enjoy your day off"}
      message="No bookings today. Clients can still book your other days."
      action={{
        label: "Open calendar",
        variant: "secondary",
        onPress: () => navigation.navigate("Tabs", { screen: "CalendarTab" }),
      }}
    />
  );
}
