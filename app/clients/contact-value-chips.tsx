import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";

interface ContactValueChipsProps {
  values?: string[];
  selectedValue?: string | null;
  onSelect: (value: string) => void;
}

/** Offers the choice among the phone numbers or email addresses of a contact that has several. */
export function ContactValueChips({ values = [], selectedValue, onSelect }: ContactValueChipsProps): ReactNode {
  if (values.length < 2) return null;
  return (
    <ChipGroup>
      {values.map((value) => (
        <Chip key={value} label={value} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
      ))}
    </ChipGroup>
  );
}
