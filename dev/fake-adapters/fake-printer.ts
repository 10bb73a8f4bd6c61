import type { PaperSize, PrinterAdapter } from "@/lib/device/printer";

export interface FakePrinter extends PrinterAdapter {
  printedDocuments: { html: string; paperSize: PaperSize }[];
}

/** Records each document. In a browser it also opens the document in a new tab. */
export function createFakePrinter(): FakePrinter {
  const printer: FakePrinter = {
    printedDocuments: [],
    async printHtml(html, paperSize) {
      printer.printedDocuments.push({ html, paperSize });
      globalThis.open?.(URL.createObjectURL(new Blob([html], { type: "text/html" })));
    },
  };
  return printer;
}
