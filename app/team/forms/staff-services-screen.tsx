import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { FormHeader } from "@/components/form/form-header";
import { Screen } from "@/components/ui/screen";
import { ServiceChecklist } from "./service-checklist";
import { useEditStaffForm } from "./use-edit-staff-form";

export function StaffServicesScreen({ route }: ScreenProps<"StaffServices">): ReactNode {
  const { staffMember, serviceIds } = route.params;
  const { form, submit } = useEditStaffForm(staffMember, serviceIds);
  return (
    <Screen header={<FormHeader title={staffMember.name} formState={form.formState} onSave={submit} />}>
      <ServiceChecklist form={form} />
    </Screen>
  );
}
