import { useState } from "react";
import { useContactActions } from "@/components/use-contact-actions";
import { useMembership } from "@/hooks/use-account";
import { useConfirm } from "@/hooks/use-confirm";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useMarkTextSentMutation } from "@/lib/api/texts";
import { getShortName } from "@/shared/format/name";
import type { DueText } from "@/shared/schemas/due-text";
import { buildReminderText } from "./build-reminder-text";

interface TextSender {
  /** The id of the text in the composer. The phone opens one composer at a time. */
  pendingTextId: string | null;
  /** Opens the composer, and marks the reminder as sent unless the user backs out. */
  sendText: (text: DueText) => Promise<void>;
  /** Marks the reminder as sent, and offers a retry if that fails. */
  recordSentText: (text: DueText) => Promise<void>;
}

export function useTextSender(): TextSender {
  const { business } = useMembership();
  const { textPhone } = useContactActions();
  const confirm = useConfirm();
  const [markTextSent] = useMarkTextSentMutation();
  const [pendingTextId, setPendingTextId] = useState<string | null>(null);

  /** Resolves to true if the text was sent. */
  async function composeText(text: DueText): Promise<boolean> {
    const result = await textPhone(text.clientPhone, buildReminderText(text, business));
    if (result !== "unknown") return result === "sent";
    return confirm({
      title: `Did you send the text to ${getShortName(text.clientName)}?`,
      message: "If you did, we’ll take it off the list.",
      confirmLabel: "Yes, sent",
      cancelLabel: "Not yet",
    });
  }

  async function recordSentText(text: DueText): Promise<void> {
    const { error } = await markTextSent(text.id);
    const wasReminderReplaced = isApiError(error, "not_found");
    if (!error || wasReminderReplaced) return;
    const shouldRetry = await confirm({
      title: "Not marked as sent yet",
      message: getErrorMessage(error),
      confirmLabel: "Try again",
      cancelLabel: "Leave it",
    });
    if (shouldRetry) await recordSentText(text);
  }

  async function sendText(text: DueText): Promise<void> {
    if (pendingTextId !== null) return;
    setPendingTextId(text.id);
    if (await composeText(text)) await recordSentText(text);
    setPendingTextId(null);
  }

  return { pendingTextId, sendText, recordSentText };
}
