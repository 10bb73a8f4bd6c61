import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useTheme } from "@/hooks/use-theme";
import type { PickerProps } from "@/lib/device/date-time-picker";
import { formatDate } from "@/lib/format/date";
import { formatLocalTime } from "@/lib/format/time";
import { Button } from "./button";
import type { FieldProps } from "./field";
import { PickerField } from "./picker-field";
import { Sheet } from "./sheet";

interface DateTimePickerProps extends PickerProps {
  title: string;
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => ReactNode;
}

/** Attaches the platform's date or time picker to a control. */
export function DateTimePicker({ title, mode, value, onChange, children }: DateTimePickerProps): ReactNode {
  const { dateTimePicker } = useDeviceAdapters();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);

  if (dateTimePicker.presentation === "dialog")
    return children(() => dateTimePicker.openDialog({ mode, value, onChange }));

  function openSheet(): void {
    setDraftValue(value);
    setIsOpen(true);
  }

  function handleDone(): void {
    setIsOpen(false);
    onChange(draftValue);
  }

  return (
    <>
      {children(openSheet)}
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} isContentDraggable={false}>
        <View style={styles.picker}>
          <dateTimePicker.InlinePicker mode={mode} value={draftValue} onChange={setDraftValue} theme={theme} />
        </View>
        <Button label="Done" onPress={handleDone} />
      </Sheet>
    </>
  );
}

export function DateTimeField({ mode, value, onChange, ...field }: PickerProps & FieldProps): ReactNode {
  const valueLabel = mode === "date" ? formatDate(value, "short") : formatLocalTime(value);
  return (
    <DateTimePicker title={field.label} mode={mode} value={value} onChange={onChange}>
      {(openPicker) => <PickerField {...field} valueLabel={valueLabel} onPress={openPicker} />}
    </DateTimePicker>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: "center" } });
