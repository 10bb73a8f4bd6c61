import type { ReactNode } from "react";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { SectionLabel } from "@/components/ui/section-title";
import { useMembership } from "@/hooks/use-account";
import { useNowMs } from "@/hooks/use-now";
import { formatCount } from "@/shared/format/count";
import { listRebookingStarts } from "./list-rebooking-starts";

interface RebookingChipsProps {
  previousStartAt: string;
  selectedStartAt: string;
  onSelect: (startAt: string) => void;
}

export function RebookingChips({ previousStartAt, selectedStartAt, onSelect }: RebookingChipsProps): ReactNode {
  const { timeZone } = useMembership().business;
  const starts = listRebookingStarts(previousStartAt, useNowMs(), timeZone);
  if (starts.length === 0) return null;
  return (
    <>
      <SectionLabel label="Same day and time, after" />
      <ChipScroller>
        {starts.map(({ weekCount, startAt }) => (
          <Chip
            key={weekCount}
            label={formatCount(weekCount, "week")}
            accessibilityLabel={`${formatCount(weekCount, "week")} later`}
            isSelected={startAt === selectedStartAt}
            onPress={() => onSelect(startAt)}
          />
        ))}
      </ChipScroller>
    </>
  );
}
