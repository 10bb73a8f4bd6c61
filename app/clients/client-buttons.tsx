import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { useContactActions } from "@/components/use-contact-actions";
import type { ClientProfile } from "@/shared/schemas/client";

const SECONDARY_BUTTON_PROPS = { variant: "secondary", size: "compact" } as const;

/** Book, followed by the best way to reach `client`. */
export function ClientButtons({ client }: { client: ClientProfile }): ReactNode {
  const { navigate } = useNavigation();
  const { callPhone, textPhone, composeEmail } = useContactActions();
  const { id, name, phone, email } = client;

  return (
    <EqualColumns>
      <Button
        label="Book"
        icon="add"
        size="compact"
        requiresNetwork
        onPress={() => navigate("NewBooking", { client: { id, name } })}
      />
      {phone !== null && (
        <Button label="Call" icon="call" {...SECONDARY_BUTTON_PROPS} onPress={() => callPhone(phone)} />
      )}
      {phone !== null && (
        <Button label="Text" icon="sms" {...SECONDARY_BUTTON_PROPS} onPress={() => textPhone(phone)} />
      )}
      {phone === null && email !== null && (
        <Button label="Email" icon="mail" {...SECONDARY_BUTTON_PROPS} onPress={() => composeEmail(email)} />
      )}
      {phone === null && email === null && (
        <Button
          label="Add phone"
          icon="add-call"
          {...SECONDARY_BUTTON_PROPS}
          requiresNetwork
          onPress={() => navigate("ClientForm", { client, focusedField: "phone" })}
        />
      )}
    </EqualColumns>
  );
}
