import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { PasskeyOfferCard } from "@/app/passkeys/passkey-offer-card";
import { WorkspaceSwitcherButton } from "@/app/settings/workspaces/workspace-switcher-button";
import { QueryContent } from "@/components/query-content";
import { Button, type ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { SectionTitle } from "@/components/ui/section-title";
import { SkeletonBlock, SkeletonRows } from "@/components/ui/skeleton";
import { RADII } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useNowMs } from "@/hooks/use-now";
import { useAppSelector } from "@/hooks/use-store";
import { useListSavedBusinessesQuery } from "@/lib/api/saved-businesses";
import { selectCachedBusinesses } from "@/lib/store/client-cache-slice";
import { getShortName } from "@/shared/format/name";
import type { Appointment } from "@/shared/schemas/booking";
import type { Business } from "@/shared/schemas/business";
import { AppointmentRow } from "./appointment-row";
import { NextAppointmentCard } from "./next-appointment-card";
import { NothingUpcomingCard } from "./nothing-upcoming-card";
import { OutdatedTimeOffNotices } from "./outdated-time-off-notices";
import { SavedBusinessRow } from "./saved-business-row";
import { useAppointments } from "./use-appointments";

/** More rows would push the Book buttons out of the initial viewport. */
const MAX_LATER_APPOINTMENT_COUNT = 2;

const SKELETON = (
  <>
    <SkeletonBlock height={150} radius={RADII.hero} />
    <SkeletonBlock height={20} width={120} />
    <SkeletonRows rowCount={3} />
  </>
);

function UpcomingAppointments({ appointments }: { appointments: Appointment[] }): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const [nextAppointment, ...laterAppointments] = appointments;
  if (!nextAppointment) return <NothingUpcomingCard />;

  const seeAllAction = { label: "See all", onPress: () => navigation.navigate("Tabs", { screen: "AppointmentsTab" }) };
  return (
    <>
      <NextAppointmentCard appointment={nextAppointment} nowMs={nowMs} />
      {laterAppointments.length > 0 && (
        <>
          <SectionTitle
            title="Also coming up"
            action={laterAppointments.length > MAX_LATER_APPOINTMENT_COUNT ? seeAllAction : undefined}
          />
          <ListGroup>
            {laterAppointments.slice(0, MAX_LATER_APPOINTMENT_COUNT).map((appointment) => (
              <AppointmentRow key={appointment.id} appointment={appointment} nowMs={nowMs} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function ClientHomeContent({
  appointments,
  businesses,
}: {
  appointments: Appointment[];
  businesses: Business[];
}): ReactNode {
  const navigation = useNavigation();
  const { memberships } = useAccount();
  const addBusinessAction: ButtonProps = {
    label: "Add business",
    icon: "add",
    requiresNetwork: true,
    onPress: () => navigation.navigate("AddBusiness", {}),
  };

  if (appointments.length === 0 && businesses.length === 0) {
    return (
      <>
        <EmptyState
          shape="list"
          icon="storefront"
          title="Add your first place"
          message="Enter the booking code of your salon, clinic or trainer, or scan their QR code."
          action={addBusinessAction}
        />
        {memberships.length === 0 && (
          <Button
            label="Run a business? Set it up"
            variant="text"
            size="compact"
            onPress={() => navigation.navigate("BusinessSetup")}
          />
        )}
      </>
    );
  }
  return (
    <>
      <UpcomingAppointments appointments={appointments} />
      <SectionTitle title="Your places" />
      {businesses.length > 0 && (
        <ListGroup>
          {businesses.map((business) => (
            <SavedBusinessRow key={business.id} business={business} />
          ))}
        </ListGroup>
      )}
      <Button {...addBusinessAction} variant="secondary" />
    </>
  );
}

export function ClientHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  const appointmentsQuery = useAppointments("upcoming");
  const businessesQuery = useListSavedBusinessesQuery();
  const cachedBusinesses = useAppSelector(selectCachedBusinesses);

  const appointments = appointmentsQuery.currentData;
  const businesses = businessesQuery.currentData?.items ?? cachedBusinesses;
  const homeQuery = {
    currentData: appointments && businesses && { appointments, businesses },
    error: appointmentsQuery.error ?? businessesQuery.error,
    isFetching: appointmentsQuery.isFetching || businessesQuery.isFetching,
    refetch: () => Promise.all([appointmentsQuery.refetch(), businessesQuery.refetch()]),
  };

  return (
    <Screen
      onRefresh={homeQuery.refetch}
      offlineMessage="Reconnect to book or make changes."
      header={
        <TabHeader title={`Hello, ${getShortName(user.name)}`}>
          <WorkspaceSwitcherButton />
          <IconButton
            icon="qr-code-scanner"
            label="Scan a QR code"
            requiresNetwork
            onPress={() => navigation.navigate("AddBusiness", { isScanning: true })}
          />
        </TabHeader>
      }
    >
      <OutdatedTimeOffNotices />
      <QueryContent query={homeQuery} skeleton={SKELETON}>
        {(home) => <ClientHomeContent {...home} />}
      </QueryContent>
      <PasskeyOfferCard />
    </Screen>
  );
}
