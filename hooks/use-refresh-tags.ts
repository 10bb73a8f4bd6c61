import { api } from "@/lib/api/api";
import { useAppDispatch } from "./use-store";

/** Returns an `onRefresh` handler for a screen whose parts run their own queries. It settles when they all have. */
export function useRefreshTags(tags: Parameters<typeof api.util.invalidateTags>[0]): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return function refreshTags() {
    dispatch(api.util.invalidateTags(tags));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
