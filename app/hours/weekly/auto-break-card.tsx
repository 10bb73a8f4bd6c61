import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { ChipGrid } from "@/components/ui/chip-grid";
import { Field } from "@/components/ui/field";
import { ListGroup } from "@/components/ui/list-group";
import { RowContent } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { formatDuration } from "@/shared/format/duration";
import type { AutoBreakRule } from "@/shared/schemas/hours";

const TITLE = "Automatic break";
const DEFAULT_RULE: AutoBreakRule = { afterMin: 180, breakMin: 15 };
const AFTER_PRESETS_MIN = [60, 90, 120, 150, 180, 210, 240, 300, 360];
const BREAK_PRESETS_MIN = [5, 10, 15, 20, 25, 30, 45, 60];

interface DurationChipsProps {
  label: string;
  presetsMin: number[];
  valueMin: number;
  onChange: (valueMin: number) => void;
}

function DurationChips({ label, presetsMin, valueMin, onChange }: DurationChipsProps): ReactNode {
  const optionsMin = [...new Set([...presetsMin, valueMin])].sort((first, second) => first - second);
  return (
    <Field label={label}>
      <ChipGrid
        chips={optionsMin.map((optionMin) => ({
          label: formatDuration(optionMin),
          accessibilityLabel: `${label}: ${formatDuration(optionMin)}`,
          isSelected: optionMin === valueMin,
          onPress: () => onChange(optionMin),
        }))}
      />
    </Field>
  );
}

interface AutoBreakCardProps {
  rule: AutoBreakRule | null;
  onChange: (rule: AutoBreakRule | null) => void;
}

export function AutoBreakCard({ rule, onChange }: AutoBreakCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { afterMin, breakMin } = rule ?? DEFAULT_RULE;
  const subtitle = rule
    ? `${formatDuration(breakMin)} after ${formatDuration(afterMin)} of bookings`
    : "After back-to-back bookings";

  function editRule(): void {
    if (!rule) onChange(DEFAULT_RULE);
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListGroup>
        <View style={styles.row}>
          <Touchable label={`${TITLE}, ${subtitle}`} onPress={editRule} style={styles.button}>
            <RowContent icon="free-breakfast" title={TITLE} subtitle={subtitle} />
          </Touchable>
          <Switch label={TITLE} isOn={rule !== null} onChange={(isOn) => (isOn ? editRule() : onChange(null))} />
        </View>
      </ListGroup>
      <Sheet title={TITLE} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text color="textSecondary">
          {`Once bookings in a row add up to ${formatDuration(afterMin)}, clients can’t book the next ${formatDuration(breakMin)}.`}
        </Text>
        <DurationChips
          label="After"
          presetsMin={AFTER_PRESETS_MIN}
          valueMin={afterMin}
          onChange={(valueMin) => onChange({ afterMin: valueMin, breakMin })}
        />
        <DurationChips
          label="Break length"
          presetsMin={BREAK_PRESETS_MIN}
          valueMin={breakMin}
          onChange={(valueMin) => onChange({ afterMin, breakMin: valueMin })}
        />
        <Button label="Done" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  button: { flex: 1 },
});
