import { useConfirm } from "@/hooks/use-confirm";

/** Returns a function that explains a `stale` error and resolves to true if the user chooses to reload. */
export function useReloadPrompt(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: "This appointment was just changed",
      message: "Your change wasn’t saved. Reload to see the latest, then try again.",
      confirmLabel: "Reload",
      cancelLabel: "Not now",
    });
}
