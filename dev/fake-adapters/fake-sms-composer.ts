import { showToast } from "@/components/ui/toast";
import type { SmsComposerAdapter, SmsResult } from "@/lib/device/sms-composer";

export interface FakeSmsComposer extends SmsComposerAdapter {
  composedMessages: { phone: string; message: string }[];
  /** What `composeMessage` resolves to. */
  result: SmsResult;
}

export function createFakeSmsComposer(): FakeSmsComposer {
  const composer: FakeSmsComposer = {
    composedMessages: [],
    result: "sent",
    async composeMessage(phone, message) {
      composer.composedMessages.push({ phone, message });
      showToast({ title: `A phone opens a text to ${phone}`, message });
      return composer.result;
    },
  };
  return composer;
}
