import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useNowMs } from "@/hooks/use-now";
import { isApiError } from "@/lib/api/api-error";
import type { Appointment } from "@/shared/schemas/booking";
import { AddToCalendarButton } from "./add-to-calendar-button";
import { getAppointmentPhase, isUpcoming, PHASE_BADGES } from "./appointment-phase";
import { AppointmentSummary } from "./appointment-summary";
import { describeChangeDeadline, describePassedCutoff, formatAppointmentStart } from "./appointment-text";
import { ChangeAppointmentButtons } from "./change-appointment-buttons";
import { ContactBusinessButtons } from "./contact-business-buttons";
import { useAppointment } from "./use-appointments";
import { WorkConflictNotices } from "./work-conflict-notices";

interface AppointmentProps {
  appointment: Appointment;
  nowMs: number;
}

function PhaseNotice({ appointment, nowMs }: AppointmentProps): ReactNode {
  const { business } = appointment;
  if (!business.active) {
    return (
      <Notice tone="warning" icon="storefront" message={`${business.name} no longer takes bookings on Dayleaf.`} />
    );
  }
  switch (getAppointmentPhase(appointment, nowMs)) {
    case "changeable":
      return <Notice message={describeChangeDeadline(appointment, nowMs)} />;
    case "locked":
      return <Notice tone="warning" icon="lock-clock" message={describePassedCutoff(business)} />;
    case "cancelled":
      return <Notice tone="danger" icon="event-busy" message="This appointment was cancelled." />;
    case "missed":
      return (
        <Notice tone="warning" message={`${business.name} marked this as missed. If that’s wrong, let them know.`} />
      );
    case "past":
      return null;
  }
}

function AppointmentDetails({ appointment, nowMs }: AppointmentProps): ReactNode {
  const { business, note } = appointment;
  const { user } = useAccount();
  return (
    <>
      <AppointmentSummary
        appointment={appointment}
        isUpcoming={isUpcoming(appointment, nowMs)}
        hasDirections={business.active}
      />
      {note && (
        <>
          <SectionLabel label="Your note" />
          <Card>
            <Text selectable>{note}</Text>
          </Card>
        </>
      )}
      <WorkConflictNotices appointment={appointment} />
      <PhaseNotice appointment={appointment} nowMs={nowMs} />
      {business.active && (
        <ContactBusinessButtons
          business={business}
          message={`Hi, this is ${user.name}, about my appointment on ${formatAppointmentStart(appointment)}. `}
        />
      )}
      {isUpcoming(appointment, nowMs) && <AddToCalendarButton appointment={appointment} />}
    </>
  );
}

export function AppointmentScreen({ navigation, route }: ScreenProps<"Appointment">): ReactNode {
  const { user } = useAccount();
  const nowMs = useNowMs();
  const query = useAppointment(route.params.bookingId);
  const phase = query.currentData && getAppointmentPhase(query.currentData, nowMs);

  function renderFooter(appointment: Appointment): ReactNode {
    const { business, serviceId, staffId } = appointment;
    if (!business.active) return null;
    return isUpcoming(appointment, nowMs) ? (
      <ChangeAppointmentButtons appointment={appointment} isDisabled={phase === "locked"} onReload={query.refetch} />
    ) : (
      <Button
        label="Book again"
        requiresNetwork
        onPress={() => navigation.navigate("ChooseTime", { bookingCode: business.bookingCode, serviceId, staffId })}
      />
    );
  }

  return (
    <Screen
      header={<Header title="Your appointment">{phase && <Badge {...PHASE_BADGES[phase]} />}</Header>}
      footer={query.currentData && renderFooter(query.currentData)}
      onRefresh={query.refetch}
    >
      {isApiError(query.error, "not_found") ? (
        <EmptyState
          shape="calendar"
          icon="search-off"
          title="We can’t find this appointment"
          message={`It may belong to another account.\nYou’re signed in as\n${user.email}.`}
          action={{ label: "Go back", variant: "secondary", onPress: navigation.goBack }}
        />
      ) : (
        <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {(appointment) => <AppointmentDetails appointment={appointment} nowMs={nowMs} />}
        </QueryContent>
      )}
    </Screen>
  );
}
