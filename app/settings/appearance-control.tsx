import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectAppearance, setAppearance } from "@/lib/store/preferences-slice";

const APPEARANCE_OPTIONS = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "system", label: "System" },
] as const;

export function AppearanceControl(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label="Appearance"
      options={APPEARANCE_OPTIONS}
      value={useAppSelector(selectAppearance)}
      onChange={(appearance) => dispatch(setAppearance(appearance))}
    />
  );
}
