import { Image, type ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { getInitials } from "@/shared/format/name";
import { Text } from "./text";

interface AvatarProps {
  name: string;
  size?: number;
  /** A staff colour, drawn as a ring and a tint. Clients have none. */
  colour?: string;
  photo?: ImageSource;
}

export function Avatar({ name, size = 40, colour, photo }: AvatarProps): ReactNode {
  const { colors, tintAlpha } = useTheme();
  const colorStyle = colour
    ? { borderWidth: 2, borderColor: colour, backgroundColor: `${colour}${tintAlpha}` }
    : { backgroundColor: colors.fill };
  const fontSize = Math.max(12, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[styles.avatar, colorStyle, { width: size, height: size }]}>
      <Text
        variant="heading"
        color={colour ? "text" : "primaryText"}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name, colour ? 1 : 2)}
      </Text>
      {photo && <Image source={photo} style={[StyleSheet.absoluteFill, styles.photo]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  photo: { borderRadius: RADII.pill },
});
