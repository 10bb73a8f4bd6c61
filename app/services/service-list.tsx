import { useState, type ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SearchInput } from "@/components/ui/search-input";
import { SectionLabel } from "@/components/ui/section-title";
import { normalizeSearchText } from "@/shared/input/search-text";
import type { Service } from "@/shared/schemas/service";
import { ServiceRow } from "./service-row";

/** About one screenful. */
const MAX_COUNT_WITHOUT_SEARCH = 8;

function ServiceGroup({ label, services }: { label?: string; services: Service[] }): ReactNode {
  if (services.length === 0) return null;
  return (
    <>
      {label !== undefined && <SectionLabel label={label} />}
      <ListGroup>
        {services.map((service) => (
          <ServiceRow key={service.id} service={service} />
        ))}
      </ListGroup>
    </>
  );
}

export function ServiceList({ services }: { services: Service[] }): ReactNode {
  const [searchText, setSearchText] = useState("");
  const hasSearch = services.length > MAX_COUNT_WITHOUT_SEARCH || searchText !== "";
  const matches = services.filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)));
  return (
    <>
      {hasSearch && <SearchInput label="Search services" value={searchText} onChangeText={setSearchText} />}
      {matches.length === 0 && (
        <ListGroup>
          <ListRow icon="search-off" tone="neutral" title="No service matches" subtitle="Try another name" />
        </ListGroup>
      )}
      <ServiceGroup services={matches.filter(({ archived }) => !archived)} />
      <ServiceGroup label="Archived" services={matches.filter(({ archived }) => archived)} />
    </>
  );
}
