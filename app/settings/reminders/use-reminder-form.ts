import { useNavigation } from "@react-navigation/native";
import { useForm, type UseFormReturn } from "react-hook-form";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { useAccount } from "@/hooks/use-account";
import { useUpdateUserMutation } from "@/lib/api/account";
import type { User } from "@/shared/schemas/user";

type ReminderValues = Pick<User, "reminderOffsetsMin" | "reminderChannels">;

/** A form over the user's reminder settings. Submitting saves `fieldName` and closes the screen. */
export function useReminderForm(fieldName: keyof ReminderValues): {
  form: UseFormReturn<ReminderValues>;
  submit: () => Promise<void>;
} {
  const navigation = useNavigation();
  const { reminderOffsetsMin, reminderChannels } = useAccount().user;
  const [updateUser] = useUpdateUserMutation();
  const form = useForm<ReminderValues>({ defaultValues: { reminderOffsetsMin, reminderChannels } });

  const submit = createSubmitHandler(form, async (values) => {
    await updateUser({ [fieldName]: values[fieldName] }).unwrap();
    goBackIfFocused(navigation);
  });
  return { form, submit };
}
