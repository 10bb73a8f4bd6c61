import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { EmailField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { useRequestCodeMutation } from "@/lib/api/auth";
import { requestCodeSchema } from "@/shared/schemas/auth";
import { OnboardingStep } from "./onboarding-layout";
import type { EmailEntryReason } from "./screens";

const DESCRIPTIONS: Record<EmailEntryReason, string> = {
  owner: "We’ll email you a code to open your business, or to set up a new one. No password needed.",
  staff: "Use the address that your invite was sent to. We’ll email you a code.",
  client: "We’ll email you a code to sign in, so there’s no password to remember.",
  booking: "Sign in to pick your time. We’ll email you a code now, and your confirmation later.",
  appointment: "Sign in to see your appointment. Use the address that the link was sent to.",
  passkeyUnused: "No passkey on this phone? We’ll email you a code to sign in instead.",
  passkeyRejected:
    "That passkey didn’t work. It may have been removed from your account. We’ll email you a code instead.",
};

export function EmailEntryScreen({ navigation, route }: ScreenProps<"EmailEntry">): ReactNode {
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ resolver: zodResolver(requestCodeSchema), defaultValues: { email: "" } });

  const submit = createSubmitHandler(form, async ({ email }) => {
    await requestCode({ email }).unwrap();
    navigation.navigate("CodeEntry", { email });
  });

  return (
    <OnboardingStep title="What’s your email?" description={DESCRIPTIONS[route.params.reason]} hasBackButton>
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoComplete="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label="Send code" isPending={form.formState.isSubmitting} onPress={submit} />
    </OnboardingStep>
  );
}
