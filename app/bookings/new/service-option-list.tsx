import { useState, type ReactNode } from "react";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SearchInput } from "@/components/ui/search-input";
import { normalizeSearchText } from "@/shared/input/search-text";
import type { Service } from "@/shared/schemas/service";
import { ServiceOption } from "./service-option";
import type { FindSlotConflict } from "./use-slot-conflicts";

/** Keeps the client field in the initial viewport. */
const COLLAPSED_SERVICE_COUNT = 5;
const MIN_SEARCHABLE_SERVICE_COUNT = 10;

interface ServiceOptionListProps {
  services: Service[];
  /** Has the duration and price that the user entered. */
  selectedService: Service | undefined;
  slot: SlotSelection;
  isStartProposed: boolean;
  findConflict: FindSlotConflict;
  onSelect: (service: Service) => void;
}

/** Lists the services that the slot's staff member offers, and the rest on request. */
export function ServiceOptionList({
  services,
  selectedService,
  slot,
  isStartProposed,
  findConflict,
  onSelect,
}: ServiceOptionListProps): ReactNode {
  const { startAt, staffId } = slot;
  const [isExpanded, setIsExpanded] = useState(false);
  const [searchText, setSearchText] = useState("");

  function listVisibleServices(): Service[] {
    if (isExpanded) {
      return services.filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)));
    }
    // The button that shows all services is as tall as one more row.
    if (services.length <= COLLAPSED_SERVICE_COUNT + 1) return services;
    const offered = services.filter(({ staffIds }) => staffIds.includes(staffId)).slice(0, COLLAPSED_SERVICE_COUNT);
    return services.filter((service) => offered.includes(service) || service.id === selectedService?.id);
  }

  function selectService(service: Service): void {
    setIsExpanded(false);
    setSearchText("");
    if (service.id !== selectedService?.id) onSelect(service);
  }

  const visibleServices = listVisibleServices().map((service) =>
    service.id === selectedService?.id ? selectedService : service,
  );
  return (
    <>
      {isExpanded && services.length >= MIN_SEARCHABLE_SERVICE_COUNT && (
        <SearchInput label="Search services" value={searchText} onChangeText={setSearchText} />
      )}
      <ListGroup>
        {visibleServices.map((service) => (
          <ServiceOption
            key={service.id}
            service={service}
            startAt={startAt}
            isStartProposed={isStartProposed}
            conflict={findConflict(service)}
            isSelected={service === selectedService}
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
