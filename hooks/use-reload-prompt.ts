import { useConfirm } from "./use-confirm";

/** Returns a function that explains a `stale` error and resolves to true if the user chooses to reload. */
export function useReloadPrompt(
  noun: "appointment" | "booking",
  consequence = "Your change wasn’t saved.",
): () => Promise<boolean> {
  const confirm = useConfirm();

  return function confirmReload() {
    return confirm({
      title: `This ${noun} was just changed`,
      message: `${consequence} Reload to see the latest, then try again.`,
      confirmLabel: "Reload",
      cancelLabel: "Not now",
    });
  };
}
