export type ClientsParamList = {
  ClientProfile: { clientId: string };
};

export const CLIENTS_SCREENS = <></>;
