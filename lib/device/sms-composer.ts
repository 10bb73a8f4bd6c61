import { isAvailableAsync, sendSMSAsync } from "expo-sms";

/** Android does not tell an app whether the message was sent, so there the result is always `unknown`. */
export type SmsResult = "sent" | "cancelled" | "unknown" | "unavailable";

export interface SmsComposerAdapter {
  composeMessage(phone: string, message: string): Promise<SmsResult>;
}

export const nativeSmsComposer: SmsComposerAdapter = {
  async composeMessage(phone, message) {
    if (!(await isAvailableAsync())) return "unavailable";
    return (await sendSMSAsync([phone], message)).result;
  },
};
