export type HomeParamList = {
  BookingsNeedingAttention: { reason: "outside_hours" | "unmarked" };
};

export const HOME_SCREENS = <></>;
