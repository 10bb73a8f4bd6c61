import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { FormHeader } from "@/components/form/form-header";
import { Screen } from "@/components/ui/screen";
import { StaffContactFields } from "./staff-fields";
import { useEditStaffForm } from "./use-edit-staff-form";

export function StaffContactFormScreen({ route }: ScreenProps<"StaffContactForm">): ReactNode {
  const { staffMember } = route.params;
  const { form, submit } = useEditStaffForm(staffMember);
  return (
    <Screen header={<FormHeader title="Contact details" formState={form.formState} onSave={submit} />}>
      <StaffContactFields form={form} hasJoined={staffMember.userId !== null} />
    </Screen>
  );
}
