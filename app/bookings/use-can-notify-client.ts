import { skipToken } from "@reduxjs/toolkit/query";
import { useGetClientQuery } from "@/lib/api/clients";

/** Returns false only if the client is known to have neither an email address nor an account. */
export function useCanNotifyClient(clientId: string | null | undefined): boolean {
  const { currentData: client } = useGetClientQuery(clientId ?? skipToken);
  return !client || client.email !== null || client.userId !== null;
}
