import { useRefreshTags } from "@/hooks/use-refresh-tags";

/** Returns a function that refetches the slots and the catalog on screen. Both provide the `Service` tag. */
export function useRefreshSlots(): () => Promise<unknown> {
  return useRefreshTags(["Service"]);
}
