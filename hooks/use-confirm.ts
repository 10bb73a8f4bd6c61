import { createContext, use } from "react";

export interface ConfirmOptions {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error("useConfirm requires an OverlayHost");
  return confirm;
}
