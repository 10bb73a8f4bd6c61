import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The steps that the server cannot observe. */
type LocalSetupStep = "checkHours" | "shareCode";

/** The steps of the setup checklist that were done on this phone, by business id. */
export const setupChecklistSlice = createSlice({
  name: "setupChecklist",
  initialState: {} as Record<string, Partial<Record<LocalSetupStep, boolean>>>,
  reducers: {
    completeSetupStep(state, action: PayloadAction<{ businessId: string; step: LocalSetupStep }>) {
      const { businessId, step } = action.payload;
      state[businessId] = { ...state[businessId], [step]: true };
    },
  },
  selectors: {
    selectIsSetupStepDone: (state, businessId: string, step: LocalSetupStep) => state[businessId]?.[step] ?? false,
  },
});

export const { completeSetupStep } = setupChecklistSlice.actions;
export const { selectIsSetupStepDone } = setupChecklistSlice.selectors;
