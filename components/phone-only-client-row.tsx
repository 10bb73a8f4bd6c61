import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import type { SmsResult } from "@/lib/device/sms-composer";
import { formatDateTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import type { PhoneOnlyClient } from "@/shared/schemas/account-deletion";
import type { Business } from "@/shared/schemas/business";
import { IconButton } from "./ui/icon-button";
import { ListRow } from "./ui/list-row";
import { Text } from "./ui/text";
import { useContactActions } from "./use-contact-actions";

const SMS_RESULT_LABELS: Partial<Record<SmsResult, string>> = { sent: "Text sent", unknown: "Text opened" };

interface PhoneOnlyClientRowProps {
  client: PhoneOnlyClient;
  business: Business;
}

function buildCancellationText({ name, nextStartAt, bookingCount }: PhoneOnlyClient, business: Business): string {
  const start = formatDateTime(nextStartAt, business.timeZone);
  const appointments =
    bookingCount === 1 ? `your appointment on ${start}` : `your ${bookingCount} appointments from ${start}`;
  return `Hi ${getShortName(name)}, this is ${business.name}. We’re sorry, but we have to cancel ${appointments}.`;
}

export function PhoneOnlyClientRow({ client, business }: PhoneOnlyClientRowProps): ReactNode {
  const { name, phone, nextStartAt, bookingCount } = client;
  const { callPhone, textPhone } = useContactActions();
  const [smsLabel, setSmsLabel] = useState<string>();
  const start = formatDateTime(nextStartAt, business.timeZone);

  async function handleText(): Promise<void> {
    const result = await textPhone(phone, buildCancellationText(client, business));
    setSmsLabel(SMS_RESULT_LABELS[result] ?? smsLabel);
  }

  return (
    <ListRow
      title={name}
      subtitle={bookingCount === 1 ? start : `${start} and ${bookingCount - 1} more`}
      trailing={
        <View style={styles.actions}>
          <IconButton icon="call" label={`Call ${name}`} onPress={() => callPhone(phone)} />
          <IconButton icon="sms" label={`Text ${name}`} onPress={handleText} />
        </View>
      }
    >
      {smsLabel !== undefined && (
        <Text variant="label" color="success">
          {smsLabel}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row", gap: SPACING.smallGap } });
