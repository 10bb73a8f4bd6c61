import type { ReactNode } from "react";
import { View } from "react-native";
import { describePassedCutoff } from "@/app/appointments/appointment-text";
import { ContactBusinessButtons } from "@/app/appointments/contact-business-buttons";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import type { Business } from "@/shared/schemas/business";

/** Explains an error that only the business can resolve. Returns null for any other. */
export function describeRefusal(error: unknown, business: Business): string | null {
  if (!isApiError(error)) return null;
  if (error.code === "forbidden") return `You can’t book online with ${business.name}. Please call or text them.`;
  if (error.code === "cutoff_passed") return describePassedCutoff(business);
  return error.code === "booking_limit_reached" ? getErrorMessage(error) : null;
}

interface ConfirmFooterProps extends Pick<ButtonProps, "label" | "isPending" | "onPress"> {
  business: Business;
  /** The error of the last attempt. */
  error: unknown;
}

/** The confirm button. After a refusal, which a retry cannot change, it gives the reason and ways to make contact. */
export function ConfirmFooter({ business, error, ...button }: ConfirmFooterProps): ReactNode {
  const refusal = describeRefusal(error, business);
  if (!refusal) return <Button {...button} requiresNetwork />;
  return (
    <>
      <View accessible role="alert" aria-live="polite">
        <Notice tone="warning" message={refusal} />
      </View>
      <ContactBusinessButtons business={business} />
    </>
  );
}
