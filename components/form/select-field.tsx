import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Keyboard, Modal } from "react-native";
import { PickerField } from "@/components/ui/picker-field";
import type { FormFieldProps } from "./form-field-props";
import { OptionList, type SelectOption } from "./option-list";

interface SelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  options: SelectOption[];
  isLocked?: boolean;
  /** Called when the user chooses a value other than the current one. */
  onChange?: (value: string) => void;
}

/** One value from a list that opens full screen, with a search if the list is long. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  onChange,
  ...picker
}: SelectFieldProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(({ value }) => value === field.value)?.label;

  const closeList = useCallback(() => setIsOpen(false), []);

  // A link or a notification can open another screen, which the list would cover on Android.
  useEffect(() => navigation.addListener("blur", closeList), [navigation, closeList]);

  function openList(): void {
    // iOS would return the focus to the previous field when the list closes.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(value: string): void {
    if (value !== field.value) onChange?.(value);
    field.onChange(value);
    closeList();
  }

  return (
    <>
      <PickerField {...picker} valueLabel={valueLabel} error={fieldState.error?.message} onPress={openList} />
      <Modal
        visible={isOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeList}
      >
        <OptionList
          title={picker.label}
          options={options}
          selectedValue={field.value}
          onSelect={handleSelect}
          onClose={closeList}
        />
      </Modal>
    </>
  );
}
