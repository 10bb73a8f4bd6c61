import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch";
import { showErrorToast } from "@/components/ui/toast";
import { useIsOnline } from "@/hooks/use-is-online";
import { useListServicesQuery } from "@/lib/api/services";
import { useSetStaffBookableMutation } from "@/lib/api/staff";
import type { StaffMember } from "@/shared/schemas/staff";
import { summarizeNames } from "../team-summaries";

function BookableRow({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const isOnline = useIsOnline();
  const [setBookable] = useSetStaffBookableMutation();

  async function handleChange(bookable: boolean): Promise<void> {
    const { error } = await setBookable({ businessId: staffMember.businessId, staffId: staffMember.id, bookable });
    if (error) showErrorToast(error);
  }

  return (
    <SwitchRow
      icon="event-available"
      title="Bookable"
      subtitle={staffMember.bookable ? "Shown to clients" : "Hidden from clients"}
      isOn={staffMember.bookable}
      isDisabled={!isOnline}
      onChange={handleChange}
    />
  );
}

function OfferedServicesRow({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const navigation = useNavigation();
  const { currentData: services } = useListServicesQuery(staffMember.businessId);
  if (!services) return <ListRow icon="spa" title="Services offered" subtitle="What clients can book" />;

  const offeredServices = services.items.filter(({ staffIds }) => staffIds.includes(staffMember.id));
  const names = offeredServices.filter(({ archived }) => !archived).map(({ name }) => name);
  const serviceIds = offeredServices.map(({ id }) => id);
  return (
    <ListRow
      icon="spa"
      tone={names.length > 0 ? "primary" : "warning"}
      title="Services offered"
      subtitle={names.length > 0 ? summarizeNames(names) : "None, so clients can’t book yet"}
      onPress={() => navigation.navigate("StaffServices", { staffMember, serviceIds })}
    />
  );
}

/** Whether clients can book the staff member, and for what. */
export function BookingSettings({ staffMember }: { staffMember: StaffMember }): ReactNode {
  return (
    <ListGroup>
      <BookableRow staffMember={staffMember} />
      <OfferedServicesRow staffMember={staffMember} />
    </ListGroup>
  );
}
