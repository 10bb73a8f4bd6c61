import { printAsync } from "expo-print";

/** In points, at 72 per inch. */
export interface PaperSize {
  width: number;
  height: number;
}

export interface PrinterAdapter {
  /** Opens the system's print dialog, which can also save a PDF. Resolves too if the user closes the dialog. */
  printHtml(html: string, paperSize: PaperSize): Promise<void>;
}

/** iOS rejects with this code if the user closes the dialog without printing. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

export const nativePrinter: PrinterAdapter = {
  async printHtml(html, paperSize) {
    try {
      await printAsync({ html, ...paperSize });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
