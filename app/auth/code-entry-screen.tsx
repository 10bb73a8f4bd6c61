import { parseDigits } from "libphonenumber-js";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { Button } from "@/components/ui/button";
import { CodeInput } from "@/components/ui/code-input";
import { FieldError } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { SPACING } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/use-store";
import { getErrorMessage } from "@/lib/api/api-error";
import { useRequestCodeMutation, useVerifyCodeMutation } from "@/lib/api/auth";
import { startSession } from "@/lib/store/session-thunks";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from "@/shared/schemas/auth";
import { OnboardingStep } from "./onboarding-layout";

const RESEND_DELAY_SEC = 30;
const SECURE_STORAGE_FAILURE_MESSAGE = "Your phone couldn’t save the sign-in. Send a new code and try again.";

/** Counts down against the clock, because timers pause while the user is in their mail app. */
function useResendCountdown(): { remainingSec: number; restartCountdown: () => void } {
  const [startMs, setStartMs] = useState(() => Date.now());
  const [nowMs, setNowMs] = useState(startMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSec = Math.max(0, Math.round((nowMs - startMs) / 1000));
  return { remainingSec: RESEND_DELAY_SEC - elapsedSec, restartCountdown: () => setStartMs(Date.now()) };
}

export function CodeEntryScreen({ route }: ScreenProps<"CodeEntry">): ReactNode {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, resending] = useRequestCodeMutation();
  const { remainingSec, restartCountdown } = useResendCountdown();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(message: string): void {
    setErrorMessage(message);
    setCode("");
  }

  async function handleChange(text: string): Promise<void> {
    if (verification.isLoading) return;
    const digits = parseDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length < SIGN_IN_CODE_LENGTH) return;

    const { data, error } = await verifyCode({ email, code: digits });
    if (!data) return showError(getErrorMessage(error));
    await dispatch(startSession(data)).catch(() => showError(SECURE_STORAGE_FAILURE_MESSAGE));
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ email });
    setErrorMessage(error && getErrorMessage(error));
    if (error) return;
    restartCountdown();
    showToast({ message: "A new code is on its way." });
  }

  const isPending = verification.isLoading || resending.isLoading;
  return (
    <OnboardingStep
      title="Check your email"
      hasBackButton
      description={
        <>
          We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Text variant="bodyStrong">{email}</Text>. It works for{" "}
          {SIGN_IN_CODE_LIFETIME_MIN} minutes.
        </>
      }
    >
      <CodeInput
        label="Sign-in code"
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        onChangeText={handleChange}
        isInvalid={errorMessage !== undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FieldError message={errorMessage} />
      {remainingSec > 0 && !isPending ? (
        <Text color="textSecondary" align="center" style={styles.countdown}>
          {`Send a new code in 0:${String(remainingSec).padStart(2, "0")}`}
        </Text>
      ) : (
        <Button variant="text" size="compact" label="Send a new code" isPending={isPending} onPress={resendCode} />
      )}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.gap } });
