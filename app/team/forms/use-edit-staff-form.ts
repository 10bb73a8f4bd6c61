import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useUpdateStaffMemberMutation } from "@/lib/api/staff";
import { formatPhone } from "@/lib/format/phone";
import { buildOptionalPhoneSchema } from "@/lib/forms/phone-schema";
import { pickDirtyValues } from "@/lib/forms/pick-dirty-values";
import { createStaffMemberSchema, type StaffMember } from "@/shared/schemas/staff";
import type { StaffForm } from "./staff-fields";

/** A form over `staffMember`. Submitting saves the fields that the user changed and closes the screen. */
export function useEditStaffForm(
  staffMember: StaffMember,
  serviceIds?: string[],
): { form: StaffForm; submit: () => Promise<void> } {
  const navigation = useNavigation();
  const { country } = useMembership().business;
  const [updateStaffMember] = useUpdateStaffMemberMutation();
  const { name, title, colour, email, phone } = staffMember;
  const form: StaffForm = useForm({
    resolver: zodResolver(createStaffMemberSchema.extend({ phone: buildOptionalPhoneSchema(country) })),
    defaultValues: {
      name,
      title,
      colour,
      serviceIds,
      email: email ?? "",
      phone: phone ? formatPhone(phone, country) : "",
    },
  });
  const { dirtyFields } = form.formState;

  const submit = createSubmitHandler(form, async (values) => {
    // A staff member may send only their contact details.
    const changes = pickDirtyValues(values, dirtyFields);
    const saved = await updateStaffMember({ ...changes, staffId: staffMember.id }).unwrap();
    goBackIfFocused(navigation);
    const isInviteSent = saved.userId === null && saved.email !== null && saved.email !== email;
    if (isInviteSent) showToast({ message: `Invite sent to ${saved.email}.` });
  });
  return { form, submit };
}
