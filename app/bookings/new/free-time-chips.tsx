import { useEffect, useRef, useState, type ReactNode } from "react";
import { View, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { useMembership } from "@/hooks/use-account";
import { formatTime } from "@/lib/format/time";

/** Keeps the previous chip in view when the row scrolls to the selected one. */
const SCROLL_MARGIN = 130;

interface FreeTimeChipsProps {
  slots: string[];
  selectedStartAt: string;
  onSelect: (startAt: string) => void;
}

export function FreeTimeChips({ slots, selectedStartAt, onSelect }: FreeTimeChipsProps): ReactNode {
  const { timeZone } = useMembership().business;
  const isMotionReduced = useReducedMotion();
  const scrollerRef = useRef<ScrollView>(null);
  const [offsetByStart, setOffsetByStart] = useState<Record<string, number>>({});
  const nearestStartAt = slots.find((startAt) => startAt >= selectedStartAt) ?? selectedStartAt;
  const scrollOffset = Math.max(0, (offsetByStart[nearestStartAt] ?? 0) - SCROLL_MARGIN);

  useEffect(() => {
    scrollerRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function storeOffset(startAt: string, offset: number): void {
    setOffsetByStart((previous) => ({ ...previous, [startAt]: offset }));
  }

  return (
    <ChipScroller ref={scrollerRef}>
      {slots.map((startAt) => (
        <View key={startAt} onLayout={(event) => storeOffset(startAt, event.nativeEvent.layout.x)}>
          <Chip
            label={formatTime(startAt, timeZone)}
            isSelected={startAt === selectedStartAt}
            onPress={() => onSelect(startAt)}
          />
        </View>
      ))}
    </ChipScroller>
  );
}
