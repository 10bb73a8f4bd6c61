import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { FormHeader } from "@/components/form/form-header";
import { Screen } from "@/components/ui/screen";
import { StaffContactFields, StaffIdentityFields } from "./staff-fields";
import { useEditStaffForm } from "./use-edit-staff-form";

export function StaffFormScreen({ route }: ScreenProps<"StaffForm">): ReactNode {
  const { staffMember } = route.params;
  const { form, submit } = useEditStaffForm(staffMember);
  return (
    <Screen header={<FormHeader title="Edit profile" formState={form.formState} onSave={submit} />}>
      <StaffIdentityFields form={form} />
      <StaffContactFields form={form} hasJoined={staffMember.userId !== null} />
    </Screen>
  );
}
