import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Text variant="secondary" color="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

/** Puts a label above a control, and its error or hint under it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
