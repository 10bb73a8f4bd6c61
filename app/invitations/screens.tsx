export type InvitationsParamList = {
  Invitations: undefined;
};

export const INVITATIONS_SCREENS = <></>;
