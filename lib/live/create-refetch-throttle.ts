import type { LiveResource } from "@/shared/schemas/live";

const MIN_REFETCH_INTERVAL_MS = 800;

interface RefetchThrottle {
  requestRefetch(resources: LiveResource[]): void;
  cancel(): void;
}

/** Passes the first request to `refetch` at once, and merges the rest of a burst into one call per interval. */
export function createRefetchThrottle(refetch: (resources: LiveResource[]) => void): RefetchThrottle {
  const pendingResources = new Set<LiveResource>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushResources(): void {
    timer = undefined;
    if (pendingResources.size === 0) return;
    refetch([...pendingResources]);
    pendingResources.clear();
    timer = setTimeout(flushResources, MIN_REFETCH_INTERVAL_MS);
  }

  return {
    requestRefetch(resources) {
      for (const resource of resources) pendingResources.add(resource);
      if (timer === undefined) flushResources();
    },
    cancel: () => clearTimeout(timer),
  };
}
