import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADII, SPACING } from "@/constants/theme";
import { SkeletonBlock } from "./skeleton";
import { Text } from "./text";

export const PROFILE_AVATAR_SIZE = 76;

/** A line of the title size holds this many characters on the smallest phone. A longer word would break apart. */
const MAX_TITLE_LENGTH = 21;
const MAX_NAME_FONT_SCALE = 1.4;

interface ProfileHeadingProps {
  /** An avatar of `PROFILE_AVATAR_SIZE`. */
  avatar: ReactNode;
  name: string;
  detail: string;
  /** Shown under `detail`. */
  children?: ReactNode;
}

/** The top of a client's or staff member's profile. */
export function ProfileHeading({ avatar, name, detail, children }: ProfileHeadingProps): ReactNode {
  const isLongName = name.length * useWindowDimensions().fontScale > MAX_TITLE_LENGTH;
  return (
    <View style={styles.heading}>
      {avatar}
      <Text
        variant={isLongName ? "heading" : "title"}
        role="heading"
        align="center"
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        style={[styles.line, styles.name]}
      >
        {name}
      </Text>
      {detail !== "" && (
        <Text variant="secondary" color="textSecondary" align="center" selectable style={styles.line}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

export function ProfileHeadingSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} radius={RADII.pill} />
      <SkeletonBlock width={180} height={26} />
      <SkeletonBlock width={120} height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: 4 },
  line: { alignSelf: "stretch" },
  name: { marginTop: SPACING.smallGap },
  skeleton: { alignItems: "center", gap: SPACING.gap },
});
