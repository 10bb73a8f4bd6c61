import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import { InvitationsScreen } from "./invitations-screen";

export type InvitationsParamList = {
  Invitations: undefined;
};

export const INVITATIONS_SCREENS = (
  <Stack.Screen name="Invitations" component={InvitationsScreen} options={MODAL_OPTIONS} />
);
