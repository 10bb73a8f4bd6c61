import type { ReactNode } from "react";
import { formatAppointmentStart, getStartDate } from "@/app/appointments/appointment-text";
import type { ScreenProps } from "@/app/navigation/stack";
import { Screen } from "@/components/ui/screen";
import { useGetBusinessCatalogQuery } from "@/lib/api/saved-businesses";
import type { Appointment } from "@/shared/schemas/booking";
import type { BusinessCatalog } from "@/shared/schemas/business";
import type { PublicStaffMember } from "@/shared/schemas/staff";
import { CatalogContent } from "./catalog-content";
import { ClientSlotPicker, ClientSlotPickerSkeleton } from "./client-slot-picker";
import { StepHeader } from "./step-header";
import { useRefreshSlots } from "./use-refresh-slots";

/** The catalog omits an archived service, so its appointment stays with the same person. */
function listStaffChoices({ services, staff }: BusinessCatalog, appointment: Appointment): PublicStaffMember[] {
  const staffIds = services.find(({ id }) => id === appointment.serviceId)?.staffIds ?? [appointment.staffId];
  return staff.filter(({ id }) => staffIds.includes(id));
}

export function RescheduleScreen({ navigation, route }: ScreenProps<"Reschedule">): ReactNode {
  const { appointment } = route.params;
  const refreshSlots = useRefreshSlots();
  const catalogQuery = useGetBusinessCatalogQuery(appointment.business.bookingCode);
  return (
    <Screen
      onRefresh={refreshSlots}
      header={<StepHeader title="Reschedule" flow="reschedule" stepNumber={1} />}
      offlineMessage="These times may be out of date."
    >
      <CatalogContent query={catalogQuery} skeleton={<ClientSlotPickerSkeleton />}>
        {(catalog) => (
          <ClientSlotPicker
            business={catalog.business}
            serviceId={appointment.serviceId}
            serviceName={appointment.serviceName}
            serviceDetail={`booked for ${formatAppointmentStart(appointment)}`}
            staffMembers={listStaffChoices(catalog, appointment)}
            initialStaffId={appointment.staffId}
            initialDate={getStartDate(appointment)}
            excludeBookingId={appointment.id}
            currentSlot={appointment}
            onSelect={(slot) => navigation.navigate("ConfirmReschedule", { appointment, slot })}
          />
        )}
      </CatalogContent>
    </Screen>
  );
}
