import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { QuerySection } from "@/components/query-section";
import { ChoiceRow } from "@/components/ui/choice-row";
import { FieldError } from "@/components/ui/field";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { SectionLabel } from "@/components/ui/section-title";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useMembership } from "@/hooks/use-account";
import { useListServicesQuery } from "@/lib/api/services";
import { formatDurationAndPrice } from "@/lib/format/service";
import type { Service } from "@/shared/schemas/service";
import type { StaffForm } from "./staff-fields";

function ServiceChoices({ form, services }: { form: StaffForm; services: Service[] }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "serviceIds" });
  if (services.length === 0) return <Notice message="Once you add a service, choose here who offers it." />;

  const selectedIds = field.value ?? [];
  const listedIds = services.map(({ id }) => id);
  const selectedCount = listedIds.filter((id) => selectedIds.includes(id)).length;
  const areAllSelected = selectedCount === listedIds.length;

  /** Keeps the other selected ids, which include archived services that are not listed. */
  function setSelected(serviceIds: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => !serviceIds.includes(id));
    field.onChange(isSelected ? [...otherIds, ...serviceIds] : otherIds);
  }

  return (
    <>
      <SectionLabel
        label="Services offered"
        action={{
          label: areAllSelected ? "Clear" : "Select all",
          onPress: () => setSelected(listedIds, !areAllSelected),
        }}
      />
      <ListGroup>
        {services.map((service) => (
          <ChoiceRow
            key={service.id}
            role="checkbox"
            title={service.name}
            subtitle={formatDurationAndPrice(service)}
            isChecked={selectedIds.includes(service.id)}
            onPress={() => setSelected([service.id], !selectedIds.includes(service.id))}
          />
        ))}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      {selectedCount === 0 && <Notice tone="warning" message="Clients can’t book someone who offers no service." />}
    </>
  );
}

export function ServiceChecklist({ form }: { form: StaffForm }): ReactNode {
  const servicesQuery = useListServicesQuery(useMembership().businessId);
  return (
    <QuerySection
      query={servicesQuery}
      errorMessage="Your services didn’t load."
      skeleton={<SkeletonRows rowCount={2} />}
    >
      {({ items }) => <ServiceChoices form={form} services={items.filter(({ archived }) => !archived)} />}
    </QuerySection>
  );
}
