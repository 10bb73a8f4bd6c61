import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ExpandableListGroup } from "@/components/ui/expandable-list-group";
import { SectionTitle } from "@/components/ui/section-title";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { Booking } from "@/shared/schemas/booking";
import type { ClientFlags } from "@/shared/schemas/home";
import { AgendaRow } from "./agenda-row";

/** Home stays mounted and re-renders every minute, so it draws further rows only on request. */
const INITIAL_ROW_COUNT = 20;

interface AgendaProps {
  title: string;
  /** The date on which the calendar opens. Defaults to today. */
  date?: LocalDate;
  bookings: Booking[];
  nowMs: number;
  clientFlags?: ClientFlags[];
}

export function Agenda({ title, date, bookings, nowMs, clientFlags = [] }: AgendaProps): ReactNode {
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle
        title={title}
        action={{
          label: "Calendar",
          accessibilityLabel: "Open calendar",
          onPress: () => navigation.navigate("Tabs", { screen: "CalendarTab", params: { date } }),
        }}
      />
      <ExpandableListGroup
        items={bookings}
        initialRowCount={INITIAL_ROW_COUNT}
        renderRow={(booking) => (
          <AgendaRow
            key={booking.id}
            booking={booking}
            clientFlags={clientFlags.find(({ clientId }) => clientId === booking.clientId)}
            hasStarted={Date.parse(booking.startAt) <= nowMs}
          />
        )}
      />
    </>
  );
}
