import { useEffect, type ComponentProps, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Notice } from "./notice";

/** A warning that appears in response to an action. It is announced explicitly, because iOS has no live regions. */
export function AlertNotice(props: Pick<ComponentProps<typeof Notice>, "title" | "message" | "icon">): ReactNode {
  const announcement = [props.title, props.message].filter(Boolean).join(" ");
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return (
    <View accessible role="alert">
      <Notice tone="warning" {...props} />
    </View>
  );
}
