import type { ReactNode } from "react";
import { View } from "react-native";
import { ContactBusinessButtons } from "@/app/appointments/contact-business-buttons";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { Business } from "@/shared/schemas/business";
import { describeRefusal } from "./describe-refusal";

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
