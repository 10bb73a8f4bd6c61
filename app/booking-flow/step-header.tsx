import type { ReactNode } from "react";
import { View } from "react-native";
import { Header } from "@/components/ui/header";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";

const STEP_COUNTS = { booking: 3, reschedule: 2 };

interface StepHeaderProps {
  title: string;
  flow: keyof typeof STEP_COUNTS;
  /** Counts from 1. */
  stepNumber: number;
}

export function StepHeader({ title, flow, stepNumber }: StepHeaderProps): ReactNode {
  const styles = useStyles();
  const stepCount = STEP_COUNTS[flow];
  return (
    <>
      <Header title={title} navigationButton={stepNumber === 1 ? "close" : "back"}>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
          Step {stepNumber} of {stepCount}
        </Text>
      </Header>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
      </View>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  segments: { flexDirection: "row", gap: 6, paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.neutralFill },
  reachedSegment: { backgroundColor: colors.primary },
}));
