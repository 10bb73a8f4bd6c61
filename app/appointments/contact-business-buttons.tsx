import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { useContactActions } from "@/components/use-contact-actions";
import type { Business } from "@/shared/schemas/business";

/** `message` prefills the text. */
export function ContactBusinessButtons({ business, message }: { business: Business; message?: string }): ReactNode {
  const { callPhone, textPhone } = useContactActions();
  return (
    <EqualColumns>
      <Button label="Call" icon="call" variant="secondary" onPress={() => callPhone(business.phone)} />
      <Button label="Text" icon="sms" variant="secondary" onPress={() => textPhone(business.phone, message)} />
    </EqualColumns>
  );
}
