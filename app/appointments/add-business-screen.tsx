import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CodeInput } from "@/components/ui/code-input";
import { Field } from "@/components/ui/field";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useSaveBusinessByCodeMutation } from "@/lib/api/saved-businesses";
import { BOOKING_CODE_LENGTH, parseBookingCode } from "@/shared/input/booking-code";
import { BookingCodeScanner } from "./booking-code-scanner";

const METHOD_OPTIONS = [
  { value: "keyboard", label: "Enter code" },
  { value: "camera", label: "Scan QR code" },
] as const;

/** Both show Latin letters and digits without word suggestions. */
const KEYBOARD_TYPE = Platform.OS === "android" ? "visible-password" : "ascii-capable";

/** Returns the code in a pasted link, or else the characters typed so far. */
function normalizeCodeText(text: string): string {
  return (
    parseBookingCode(text) ??
    text
      .replace(/[^a-z\d]/gi, "")
      .toUpperCase()
      .slice(0, BOOKING_CODE_LENGTH)
  );
}

function getCodeError(codeText: string, saveError: unknown): string | undefined {
  if (codeText.length < BOOKING_CODE_LENGTH) return undefined;
  if (!parseBookingCode(codeText)) return "Booking codes never contain 0, O, 1, I or L. Check those characters.";
  if (isApiError(saveError, "not_found")) return "No business has this code. Check it and try again.";
  return saveError ? getErrorMessage(saveError) : undefined;
}

export function AddBusinessScreen({ navigation, route }: ScreenProps<"AddBusiness">): ReactNode {
  const { code = "", isScanning } = route.params;
  const [method, setMethod] = useState(isScanning ? "camera" : "keyboard");
  const [codeText, setCodeText] = useState(normalizeCodeText(code));
  const [saveBusiness, { data: savedBusiness, error, isLoading }] = useSaveBusinessByCodeMutation();
  const bookingCode = parseBookingCode(codeText);
  const errorMessage = getCodeError(codeText, error);

  // A complete code is submitted at once, whether it was typed, scanned or opened as a link.
  useEffect(() => {
    if (bookingCode) void saveBusiness(bookingCode);
  }, [bookingCode, saveBusiness]);

  useEffect(() => {
    if (savedBusiness) navigation.replace("ChooseService", { bookingCode: savedBusiness.bookingCode });
  }, [savedBusiness, navigation]);

  function handleScannedCode(scannedCode: string): void {
    setCodeText(scannedCode);
    setMethod("keyboard");
  }

  return (
    <Screen header={<Header title="Add business" />}>
      <SegmentedControl label="How to add it" options={METHOD_OPTIONS} value={method} onChange={setMethod} />
      {method === "camera" ? (
        <BookingCodeScanner onCode={handleScannedCode} />
      ) : (
        <Card>
          <Field
            label="Booking code"
            hint="Six letters and numbers, from the business’s poster or message."
            error={errorMessage}
          >
            <CodeInput
              label="Booking code"
              length={BOOKING_CODE_LENGTH}
              value={codeText}
              onChangeText={(text) => setCodeText(normalizeCodeText(text))}
              isInvalid={errorMessage !== undefined}
              keyboardType={KEYBOARD_TYPE}
              autoCapitalize="characters"
              autoComplete="off"
              autoFocus={!bookingCode}
            />
          </Field>
          <Button
            label="Continue"
            isDisabled={!bookingCode}
            isPending={isLoading}
            requiresNetwork
            onPress={() => saveBusiness(codeText)}
          />
        </Card>
      )}
    </Screen>
  );
}
