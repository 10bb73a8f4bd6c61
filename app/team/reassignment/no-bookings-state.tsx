import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";

export function NoBookingsState({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      shape="calendar"
      icon="check"
      title={title}
      message="There’s nothing to move or cancel."
      action={{ label: "Done", variant: "secondary", onPress: navigation.goBack }}
    />
  );
}
