import { parseDigits } from "libphonenumber-js";
import { useState, useTransition, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { Button } from "@/components/ui/button";
import { CodeInput } from "@/components/ui/code-input";
import { FieldError } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { SPACING } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/use-store";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useRequestCodeMutation, useVerifyCodeMutation } from "@/lib/api/auth";
import { startSession } from "@/lib/store/session-thunks";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from "@/shared/schemas/auth";
import { OnboardingStep } from "./onboarding-layout";
import { useCountdown } from "./use-countdown";

const RESEND_DELAY_SEC = 30;
const SECURE_STORAGE_FAILURE_MESSAGE = "Your phone couldn’t save the sign-in. Send a new code and try again.";

export function CodeEntryScreen({ route }: ScreenProps<"CodeEntry">): ReactNode {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const [isSigningIn, startTransition] = useTransition();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function discardCode(message: string): void {
    setErrorMessage(message);
    setCode("");
  }

  async function signIn(completeCode: string): Promise<void> {
    const { data, error } = await verifyCode({ email, code: completeCode });
    if (data) await dispatch(startSession(data)).catch(() => discardCode(SECURE_STORAGE_FAILURE_MESSAGE));
    else if (isApiError(error, "invalid_code")) discardCode(getErrorMessage(error));
    else setErrorMessage(getErrorMessage(error));
  }

  function enterCode(text: string): void {
    if (isSigningIn) return;
    const digits = parseDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) startTransition(() => signIn(digits));
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ email });
    if (error) return setErrorMessage(getErrorMessage(error));
    setErrorMessage(undefined);
    setCode("");
    restartCountdown();
    showToast({ message: "A new code is on its way." });
  }

  function renderNextAction(): ReactNode {
    if (code.length === SIGN_IN_CODE_LENGTH) {
      return <Button label="Sign in" size="compact" isPending={isSigningIn} onPress={() => enterCode(code)} />;
    }
    if (remainingSec > 0) {
      return (
        <Text color="textSecondary" align="center" style={styles.countdown}>
          {`Send a new code in 0:${String(remainingSec).padStart(2, "0")}`}
        </Text>
      );
    }
    return (
      <View>
        <Text variant="secondary" color="textSecondary" align="center">
          No email? Look in your spam folder.
        </Text>
        <Button variant="text" size="compact" label="Send a new code" isPending={isResending} onPress={resendCode} />
      </View>
    );
  }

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
        onChangeText={enterCode}
        isInvalid={errorMessage !== undefined && code === ""}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FieldError message={errorMessage} />
      {renderNextAction()}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.gap } });
