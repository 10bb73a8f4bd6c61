export type TeamParamList = {
  Team: undefined;
  StaffProfile: { staffId: string };
  ReassignBookings: { staffId: string };
};

export const TEAM_SCREENS = <></>;
