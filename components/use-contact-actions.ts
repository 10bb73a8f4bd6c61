import { openURL } from "expo-linking";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import type { SmsResult } from "@/lib/device/sms-composer";
import { showToast } from "./ui/toast";

interface ContactActions {
  callPhone: (phone: string) => Promise<void>;
  composeEmail: (email: string) => Promise<void>;
  textPhone: (phone: string, message?: string) => Promise<SmsResult>;
}

/** Opens the dialer, the email app or the SMS composer. A device without it shows the number or address instead. */
export function useContactActions(): ContactActions {
  const { smsComposer } = useDeviceAdapters();
  return {
    async callPhone(phone) {
      await openURL(`tel:${phone}`).catch(() =>
        showToast({ message: `The call didn’t start. The number is ${phone}.`, isError: true }),
      );
    },
    async composeEmail(email) {
      await openURL(`mailto:${email}`).catch(() =>
        showToast({ message: `Your email app didn’t open. The address is ${email}.`, isError: true }),
      );
    },
    async textPhone(phone, message = "") {
      // The composer rejects on Android without a default SMS app, and on iOS if sending fails.
      const result = await smsComposer.composeMessage(phone, message).catch((): SmsResult => {
        showToast({ message: "Your phone couldn’t send the text. Please try again.", isError: true });
        return "cancelled";
      });
      if (result === "unavailable")
        showToast({ message: `This device can’t send texts. The number is ${phone}.`, isError: true });
      return result;
    },
  };
}
