export type InboxParamList = {
  TextsToSend: undefined;
};

export const INBOX_SCREENS = <></>;
