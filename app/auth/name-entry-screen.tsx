import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/hooks/use-account";
import { useUpdateUserMutation } from "@/lib/api/account";
import { nameSchema } from "@/shared/schemas/common";
import { OnboardingStep } from "./onboarding-layout";
import { useSignOut } from "./use-sign-out";

const nameFormSchema = z.object({ name: nameSchema });

export function NameEntryScreen(): ReactNode {
  const { signOut, isSigningOut } = useSignOut();
  const [updateUser] = useUpdateUserMutation();
  const [invite] = useAccount().invitations;
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name: invite?.inviteeName ?? "" } });
  const submit = createSubmitHandler(form, (values) => updateUser(values).unwrap());

  return (
    <OnboardingStep title="What’s your name?" description="It appears on your bookings, so people know who to expect.">
      <TextField
        control={form.control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label="Continue" isPending={form.formState.isSubmitting} onPress={submit} />
      <Button label="Use another email" variant="text" size="compact" isPending={isSigningOut} onPress={signOut} />
    </OnboardingStep>
  );
}
