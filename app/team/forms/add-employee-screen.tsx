import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { FormHeader } from "@/components/form/form-header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useListServicesQuery } from "@/lib/api/services";
import { useCreateStaffMemberMutation, useListStaffQuery } from "@/lib/api/staff";
import { buildOptionalPhoneSchema } from "@/lib/forms/phone-schema";
import { getShortName } from "@/shared/format/name";
import { createStaffMemberSchema } from "@/shared/schemas/staff";
import { findLeastUsedColour } from "./find-least-used-colour";
import { ServiceChecklist } from "./service-checklist";
import { StaffContactFields, StaffIdentityFields, type StaffForm } from "./staff-fields";

const EMPTY_VALUES = { name: "", title: "", email: "", phone: "" };

export function AddEmployeeScreen({ navigation }: ScreenProps<"AddEmployee">): ReactNode {
  const { id: businessId, country } = useMembership().business;
  const team = useListStaffQuery(businessId).currentData?.items ?? [];
  const services = useListServicesQuery(businessId).currentData?.items ?? [];
  const [createStaffMember] = useCreateStaffMemberMutation();

  // The suggestions follow the two queries until the user changes them.
  const form: StaffForm = useForm({
    resolver: zodResolver(createStaffMemberSchema.extend({ phone: buildOptionalPhoneSchema(country) })),
    values: {
      ...EMPTY_VALUES,
      colour: findLeastUsedColour(team.map(({ colour }) => colour)),
      serviceIds: services.filter(({ archived }) => !archived).map(({ id }) => id),
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });

  const submit = createSubmitHandler(form, async (values) => {
    const { name, email } = await createStaffMember({ ...values, businessId }).unwrap();
    goBackIfFocused(navigation);
    showToast({ message: email ? `Invite sent to ${email}.` : `${getShortName(name)} is on your team.` });
  });

  return (
    <Screen header={<FormHeader title="Add employee" formState={form.formState} onSave={submit} />}>
      <StaffIdentityFields form={form} />
      <StaffContactFields form={form} hasJoined={false} />
      <ServiceChecklist form={form} />
      <Notice icon="schedule" message="They start with Monday to Friday, 9 to 5. Change that in their profile." />
    </Screen>
  );
}
