import { printAsync } from "expo-print";
import { nativePrinter } from "./printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const A4 = { width: 595, height: 842 };

function rejectNextPrint(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it("passes the document and the paper size to the print dialog", async () => {
  await nativePrinter.printHtml("<p>Poster</p>", A4);

  expect(printAsync).toHaveBeenLastCalledWith({ html: "<p>Poster</p>", width: 595, height: 842 });
});

it("resolves if the user closes the dialog", async () => {
  rejectNextPrint("ERR_PRINT_INCOMPLETE");

  await expect(nativePrinter.printHtml("<p>Poster</p>", A4)).resolves.toBeUndefined();
});

it("rejects if printing fails", async () => {
  rejectNextPrint("ERR_PRINTING_JOB_FAILED");

  await expect(nativePrinter.printHtml("<p>Poster</p>", A4)).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});
