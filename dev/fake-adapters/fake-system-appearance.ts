import type { SystemAppearanceAdapter } from "@/lib/device/system-appearance";
import type { Appearance } from "@/lib/store/preferences-slice";

export interface FakeSystemAppearance extends SystemAppearanceAdapter {
  appearance: Appearance;
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  const systemAppearance: FakeSystemAppearance = {
    appearance: "system",
    setAppearance(appearance) {
      systemAppearance.appearance = appearance;
    },
  };
  return systemAppearance;
}
