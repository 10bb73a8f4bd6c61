import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { getRowLabel, RowContent } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useHasTrailingSpace } from "@/hooks/use-has-trailing-space";
import { formatZonedTime } from "@/lib/format/time";
import type { DueText } from "@/shared/schemas/due-text";

interface DueTextRowProps {
  text: DueText;
  isPending: boolean;
  onSelect: (text: DueText) => void;
  onSend: (text: DueText) => void;
}

export function DueTextRow({ text, isPending, onSelect, onSend }: DueTextRowProps): ReactNode {
  const { timeZone } = useMembership().business;
  const { clientName, serviceName, startAt } = text;
  const hasTrailingSpace = useHasTrailingSpace();
  const time = formatZonedTime(startAt, timeZone);
  const content = { title: clientName, subtitle: `${time} · ${serviceName}` };
  return (
    <View style={styles.row}>
      <Touchable label={getRowLabel(content)} onPress={() => onSelect(text)} style={styles.content}>
        <RowContent {...content} leading={hasTrailingSpace && <Avatar name={clientName} />} />
      </Touchable>
      <Button
        label="Text"
        accessibilityLabel={`Text ${clientName}`}
        size="pill"
        requiresNetwork
        isPending={isPending}
        onPress={() => onSend(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.smallGap },
  content: { flex: 1 },
});
