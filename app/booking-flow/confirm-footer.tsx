import type { ReactNode } from "react";
import { View } from "react-native";
import { ContactBusinessButtons } from "@/app/appointments/contact-business-buttons";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { Business } from "@/shared/schemas/business";
import { describeRejection } from "./describe-rejection";

interface ConfirmFooterProps extends Pick<ButtonProps, "label" | "isPending" | "onPress"> {
  business: Business;
  /** The error of the last attempt. */
  error: unknown;
}

/** The confirm button. After a rejection, which a retry cannot change, it shows the reason and contact buttons. */
export function ConfirmFooter({ business, error, ...button }: ConfirmFooterProps): ReactNode {
  const rejection = describeRejection(error, business);
  if (!rejection) return <Button {...button} requiresNetwork />;
  return (
    <>
      <View accessible role="alert" aria-live="polite">
        <Notice tone="warning" message={rejection} />
      </View>
      <ContactBusinessButtons business={business} />
    </>
  );
}
