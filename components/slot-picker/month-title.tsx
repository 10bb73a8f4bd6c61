import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { formatDate, isSameYear } from "@/lib/format/date";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { AvailabilityMonthGrid, type AvailabilityMonthGridProps } from "./availability-month-grid";

/** Names the month of the selected date, and opens a month grid for dates that are far along the strip. */
export function MonthTitle({ search, selectedDate, onSelect }: AvailabilityMonthGridProps): ReactNode {
  const [isGridOpen, setIsGridOpen] = useState(false);

  function handleSelect(date: LocalDate): void {
    setIsGridOpen(false);
    onSelect(date);
  }

  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading" style={styles.title}>
        {formatDate(selectedDate, isSameYear(selectedDate, search.today) ? "month" : "monthYear")}
      </Text>
      <IconButton icon="calendar-month" label="Choose a date" variant="text" onPress={() => setIsGridOpen(true)} />
      <Sheet title="Choose a date" isOpen={isGridOpen} onClose={() => setIsGridOpen(false)}>
        <AvailabilityMonthGrid search={search} selectedDate={selectedDate} onSelect={handleSelect} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginTop: -4, marginBottom: -SPACING.smallGap, marginRight: -10 },
  title: { flex: 1 },
});
