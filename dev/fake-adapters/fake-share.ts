import { showToast } from "@/components/ui/toast";
import type { ShareAdapter } from "@/lib/device/share";

export interface FakeShare extends ShareAdapter {
  sharedTexts: string[];
  sharedFiles: { fileName: string; content: string }[];
}

export function createFakeShare(): FakeShare {
  const share: FakeShare = {
    sharedTexts: [],
    sharedFiles: [],
    async shareText(text) {
      share.sharedTexts.push(text);
      showToast({ title: "A phone opens its share sheet", message: text });
    },
    async shareCsvFile(fileName, content) {
      share.sharedFiles.push({ fileName, content });
      showToast({ title: "A phone opens its share sheet", message: fileName });
    },
    async deleteSharedFiles() {
      share.sharedFiles = [];
    },
  };
  return share;
}
