import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import type { IconName } from "@/constants/icon-name";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decoration: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = "primaryText" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
