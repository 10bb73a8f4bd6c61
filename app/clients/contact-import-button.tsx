import { openSettings } from "expo-linking";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import type { PickedContact } from "@/lib/device/contact-picker";
import { formatPhone } from "@/lib/format/phone";
import { parsePhone } from "@/shared/input/phone";

/** Formats the phone numbers and removes repeats, which a contact has if it is synchronized from several accounts. */
function normalizeContact({ name, phones, emails }: PickedContact, country: string): PickedContact {
  const formattedPhones = phones.map((phone) => formatPhone(parsePhone(phone, country) ?? phone, country));
  return { name, phones: [...new Set(formattedPhones)], emails: [...new Set(emails)] };
}

export function ContactImportButton({ onPick }: { onPick: (contact: PickedContact) => void }): ReactNode {
  const { contactPicker } = useDeviceAdapters();
  const { country } = useMembership().business;
  const [status, setStatus] = useState<"idle" | "picking" | "denied">("idle");

  async function pickContact(): Promise<void> {
    setStatus("picking");
    try {
      const result = await contactPicker.pickContact();
      setStatus(result === "denied" ? "denied" : "idle");
      if (typeof result === "object") onPick(normalizeContact(result, country));
    } catch {
      setStatus("idle");
      showToast({ message: "Your contacts didn’t open. Try again, or type the details.", isError: true });
    }
  }

  return (
    <>
      <Button
        label="Choose from contacts"
        icon="contacts"
        variant="secondary"
        isPending={status === "picking"}
        onPress={pickContact}
      />
      {status === "denied" && (
        <Notice
          tone="warning"
          title="Contacts access is off."
          message="Dayleaf reads only the contact you choose. You can also type the details below."
          action={{ label: "Settings", onPress: openSettings }}
        />
      )}
    </>
  );
}
