import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { FormHeader } from "@/components/form/form-header";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { DEFAULT_REMINDER_OFFSETS_MIN } from "@/shared/schemas/reminder";
import { OffsetPicker } from "./offset-picker";
import { summarizeOffsets } from "./reminder-summaries";
import { useReminderForm } from "./use-reminder-form";

export function ReminderTimingScreen(): ReactNode {
  const { form, submit } = useReminderForm("reminderOffsetsMin");
  const { value: offsetsMin, onChange } = useController({ control: form.control, name: "reminderOffsetsMin" }).field;
  return (
    <Screen header={<FormHeader title="Reminder timing" formState={form.formState} onSave={submit} />}>
      <Text color="textSecondary">When should we remind you of the appointments you book?</Text>
      <ListGroup>
        <ChoiceRow
          role="radio"
          icon="storefront"
          title="Let each business decide"
          subtitle={`Usually ${summarizeOffsets(DEFAULT_REMINDER_OFFSETS_MIN)}`}
          isChecked={offsetsMin === null}
          onPress={() => onChange(null)}
        />
        <ChoiceRow
          role="radio"
          icon="tune"
          title="Choose my own times"
          subtitle="The same wherever you book"
          isChecked={offsetsMin !== null}
          onPress={() => onChange(offsetsMin ?? DEFAULT_REMINDER_OFFSETS_MIN)}
        />
      </ListGroup>
      {offsetsMin && <OffsetPicker offsetsMin={offsetsMin} onChange={onChange} />}
    </Screen>
  );
}
