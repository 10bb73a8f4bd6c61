import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/stack";
import { PushOffNotice } from "@/app/notifications/push-off-notice";
import { PushOfferCard } from "@/app/notifications/push-offer-card";
import { FormHeader } from "@/components/form/form-header";
import { ListGroup } from "@/components/ui/list-group";
import type { RowContentProps } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SwitchRow } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { reminderChannelSchema, type ReminderChannel } from "@/shared/schemas/reminder";
import { useReminderForm } from "./use-reminder-form";

const CHANNEL_ROWS: Record<ReminderChannel, RowContentProps> = {
  push: {
    icon: "notifications",
    title: "Push notification",
    subtitle: "If it can’t reach your phone, we email you instead.",
  },
  email: { icon: "mail", title: "Email", subtitle: "Every reminder, to the address you sign in with." },
  sms: {
    icon: "sms",
    title: "Text message (SMS)",
    subtitle: "One text, if the business sends it from their phone.",
  },
};

export function ReminderChannelsScreen({ navigation }: ScreenProps<"ReminderChannels">): ReactNode {
  const { user } = useAccount();
  const { form, submit } = useReminderForm("reminderChannels");
  const { value: channels, onChange } = useController({ control: form.control, name: "reminderChannels" }).field;

  function setChannel(channel: ReminderChannel, isOn: boolean): void {
    onChange(reminderChannelSchema.options.filter((option) => (option === channel ? isOn : channels.includes(option))));
  }

  return (
    <Screen header={<FormHeader title="Remind me by" formState={form.formState} onSave={submit} />}>
      <Text color="textSecondary">
        Confirmations, changes and cancellations come by email, whatever you choose here.
      </Text>
      <ListGroup>
        {reminderChannelSchema.options.map((channel) => (
          <SwitchRow
            key={channel}
            {...CHANNEL_ROWS[channel]}
            isOn={channels.includes(channel)}
            onChange={(isOn) => setChannel(channel, isOn)}
          />
        ))}
      </ListGroup>
      {channels.length === 0 && <Notice tone="warning" icon="alarm-off" message="You won’t get any reminders." />}
      {channels.includes("sms") && !user.phone && (
        <Notice
          tone="warning"
          icon="sms-failed"
          title="No number to text."
          message="Add yours to your profile."
          action={{ label: "Add number", onPress: () => navigation.navigate("ProfileForm") }}
        />
      )}
      {channels.includes("push") && (
        <>
          <PushOffNotice />
          <PushOfferCard audience="client" />
        </>
      )}
    </Screen>
  );
}
