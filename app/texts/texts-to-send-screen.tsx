import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { PagedSectionList } from "@/components/paged-section-list";
import { QueryContent } from "@/components/query-content";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useDayLabel } from "@/hooks/use-day-label";
import { defineStyles } from "@/hooks/use-theme";
import type { DueText } from "@/shared/schemas/due-text";
import { buildReminderText } from "./build-reminder-text";
import { DueTextRow } from "./due-text-row";
import { DueTextSheet } from "./due-text-sheet";
import { useDueTexts } from "./use-due-texts";
import { useTextSender } from "./use-text-sender";

function MessagePreview({ text }: { text: DueText }): ReactNode {
  const styles = useStyles();
  const { business } = useMembership();
  return (
    <Card style={styles.card}>
      <Text variant="secondary" color="textSecondary">
        These reminders go out from your phone. Each one is written for you, and you can edit it before sending.
      </Text>
      <View style={styles.bubble}>
        <Text>{buildReminderText(text, business)}</Text>
      </View>
    </Card>
  );
}

export function TextsToSendScreen({ navigation }: ScreenProps<"TextsToSend">): ReactNode {
  const getDayLabel = useDayLabel("startAt");
  const textsQuery = useDueTexts();
  const { pendingTextId, sendText, recordSentText } = useTextSender();
  // `selectedText` outlasts `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedText, setSelectedText] = useState<DueText>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const texts = textsQuery.currentData?.items ?? [];
  const [firstText] = texts;

  function openSheet(text: DueText): void {
    setSelectedText(text);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      layout={firstText ? "fixed" : "scroll"}
      onRefresh={textsQuery.refetch}
      offlineMessage="Reconnect to send reminders."
      header={<Header title="Texts to send" />}
    >
      {firstText ? (
        <PagedSectionList
          items={texts}
          getSectionLabel={getDayLabel}
          renderRow={(text) => (
            <DueTextRow text={text} isPending={text.id === pendingTextId} onSelect={openSheet} onSend={sendText} />
          )}
          header={<MessagePreview text={firstText} />}
          onRefresh={textsQuery.refetch}
        />
      ) : (
        <QueryContent query={textsQuery}>
          {() => (
            <EmptyState
              shape="people"
              icon="check"
              title="No texts to send"
              message="When a client is due a reminder by text, it appears here. Notifications and emails go out by themselves."
              action={{ label: "Done", variant: "secondary", onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      )}
      {selectedText && (
        <DueTextSheet
          text={selectedText}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onMarkSent={recordSentText}
        />
      )}
    </Screen>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { marginTop: 4 },
  bubble: {
    alignSelf: "flex-end",
    marginLeft: 28,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
    borderRadius: RADII.hero,
    borderBottomRightRadius: RADII.block,
    backgroundColor: colors.fill,
  },
}));
