import { useEffect } from "react";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppSelector } from "@/hooks/use-store";
import { selectToken } from "@/lib/store/session-slice";

/** Deletes the exported files, which hold client data, at launch and when a session starts or ends. */
export function useExportCleanup(): void {
  const { share } = useDeviceAdapters();
  const isSignedOut = useAppSelector((state) => selectToken(state) === null);

  useEffect(() => {
    void share.deleteSharedFiles();
  }, [share, isSignedOut]);
}
