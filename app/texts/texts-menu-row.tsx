import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { formatCount } from "@/shared/format/count";
import { useDueTexts } from "./use-due-texts";

export function TextsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const textCount = useDueTexts().currentData?.items.length;
  const subtitle = textCount ? `${formatCount(textCount, "client")} to remind` : "Reminders from your phone";
  return (
    <ListRow icon="sms" title="Texts to send" subtitle={subtitle} onPress={() => navigation.navigate("TextsToSend")} />
  );
}
