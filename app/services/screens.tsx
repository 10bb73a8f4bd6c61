import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import type { Service } from "@/shared/schemas/service";
import { ServiceFormScreen } from "./service-form-screen";
import { ServicesScreen } from "./services-screen";

export type ServicesParamList = {
  Services: undefined;
  /** Without `service`, the form creates one. */
  ServiceForm: { service?: Service };
};

export const SERVICES_SCREENS = (
  <>
    <Stack.Screen name="Services" component={ServicesScreen} />
    <Stack.Screen name="ServiceForm" component={ServiceFormScreen} options={MODAL_OPTIONS} />
  </>
);
