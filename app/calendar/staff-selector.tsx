import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { Chip } from "@/components/ui/chip";
import { SPACING } from "@/constants/theme";
import { getShortName } from "@/shared/format/name";
import type { CalendarStaffMember } from "@/shared/schemas/calendar";

/** How far from the left edge the selected chip can be before the row opens scrolled. */
const MAX_SELECTED_CHIP_OFFSET = 180;

interface StaffSelectorProps {
  staff: CalendarStaffMember[];
  selectedStaffId: string;
  onSelect: (staffId: string) => void;
}

/** Chooses whose week is shown. It opens with the selected person in view. */
export function StaffSelector({ staff, selectedStaffId, onSelect }: StaffSelectorProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToSelectedChip(staffId: string, { nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - MAX_SELECTED_CHIP_OFFSET);
    if (staffId === selectedStaffId) scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {staff.map(({ id, name }) => (
        <View key={id} onLayout={(event) => scrollToSelectedChip(id, event)}>
          <Chip
            label={getShortName(name)}
            accessibilityLabel={name}
            isSelected={id === selectedStaffId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.smallGap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.smallGap },
});
