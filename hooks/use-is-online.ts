import { selectIsOnline } from "@/lib/store/connection-slice";
import { useAppSelector } from "./use-store";

/** False from the moment the phone loses its network or a request gets no response, until one succeeds. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
