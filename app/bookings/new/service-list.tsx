import { useState, type ReactNode } from "react";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SearchInput } from "@/components/ui/search-input";
import { useMembership } from "@/hooks/use-account";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { normalizeSearchText } from "@/shared/input/search-text";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Service } from "@/shared/schemas/service";
import { ServiceOption } from "./service-option";

/** Keeps the client field on the first screenful. */
const COLLAPSED_SERVICE_COUNT = 5;
const MIN_SEARCHABLE_SERVICE_COUNT = 10;

interface ServiceListProps {
  services: Service[];
  /** Has the duration and price that the user entered. */
  selectedService: Service | undefined;
  slot: SlotSelection;
  onSelect: (service: Service) => void;
}

/** Lists the services that the slot's staff member offers, and the rest on request. */
export function ServiceList({ services, selectedService, slot, onSelect }: ServiceListProps): ReactNode {
  const { business } = useMembership();
  const { startAt, staffId } = slot;
  const [isExpanded, setIsExpanded] = useState(false);
  const [searchText, setSearchText] = useState("");
  const date = toLocalDate(Date.parse(startAt), business.timeZone);
  // A booking can run past midnight.
  const calendar = useCalendarColumns(date, 2, staffId);
  const columns = calendar.status === "ready" ? calendar.columns : undefined;

  function listVisibleServices(): Service[] {
    if (isExpanded)
      return services.filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)));
    if (services.length <= COLLAPSED_SERVICE_COUNT) return services;
    const offered = services.filter(({ staffIds }) => staffIds.includes(staffId)).slice(0, COLLAPSED_SERVICE_COUNT);
    return services.filter((service) => offered.includes(service) || service.id === selectedService?.id);
  }

  function selectService(service: Service): void {
    setIsExpanded(false);
    setSearchText("");
    if (service.id !== selectedService?.id) onSelect(service);
  }

  const visibleServices = listVisibleServices();
  return (
    <>
      {isExpanded && services.length >= MIN_SEARCHABLE_SERVICE_COUNT && (
        <SearchInput label="Search services" value={searchText} onChangeText={setSearchText} />
      )}
      <ListGroup>
        {visibleServices.map((service) => (
          <ServiceOption
            key={service.id}
            service={service.id === selectedService?.id ? selectedService : service}
            startAt={startAt}
            columns={columns}
            isSelected={service.id === selectedService?.id}
            onPress={() => selectService(service)}
          />
        ))}
        {isExpanded && visibleServices.length === 0 && (
          <ListRow icon="search-off" tone="neutral" title="No service matches" subtitle="Try another name" />
        )}
        {!isExpanded && visibleServices.length < services.length && (
          <Button label={`Show all ${services.length} services`} variant="text" onPress={() => setIsExpanded(true)} />
        )}
      </ListGroup>
    </>
  );
}
