import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./input";

interface SearchInputProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps): ReactNode {
  return (
    <Input
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close"
            iconSize={18}
            label="Clear search"
            variant="plain"
            onPress={() => props.onChangeText("")}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.gap } });
