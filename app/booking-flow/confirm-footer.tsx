import type { ReactNode } from "react";
import { ContactBusinessButtons } from "@/app/appointments/contact-business-buttons";
import { AlertNotice } from "@/components/ui/alert-notice";
import { Button, type ButtonProps } from "@/components/ui/button";
import type { Business } from "@/shared/schemas/business";

interface ConfirmFooterProps extends Pick<ButtonProps, "label" | "isPending" | "onPress"> {
  business: Business;
  /** The result of `describeRejection` for the last attempt. */
  rejection: string | null;
}

/** The confirm button. After a rejection, which a retry cannot change, it shows the reason and contact buttons. */
export function ConfirmFooter({ business, rejection, ...button }: ConfirmFooterProps): ReactNode {
  if (!rejection) return <Button {...button} requiresNetwork />;
  return (
    <>
      <AlertNotice message={rejection} />
      <ContactBusinessButtons business={business} />
    </>
  );
}
