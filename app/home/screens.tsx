import { Stack } from "@/app/navigation/stack";
import type { AttentionReason } from "@/shared/schemas/home";
import { AttentionScreen } from "./attention-screen";

export type HomeParamList = {
  BookingsNeedingAttention: { reason: AttentionReason };
};

export const HOME_SCREENS = <Stack.Screen name="BookingsNeedingAttention" component={AttentionScreen} />;
