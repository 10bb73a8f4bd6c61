import { useEffect } from "react";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsSignedOut } from "@/lib/store/session-slice";

/** Deletes the exported files, which hold client data, at launch and when a session starts or ends. */
export function useExportCleanup(): void {
  const { share } = useDeviceAdapters();
  const isSignedOut = useAppSelector(selectIsSignedOut);

  useEffect(() => {
    void share.deleteSharedFiles();
  }, [share, isSignedOut]);
}
