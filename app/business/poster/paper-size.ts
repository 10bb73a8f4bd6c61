import type { PaperSize } from "@/lib/device/printer";

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };

const LETTER_COUNTRIES = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

export function getPaperSize(country: string): PaperSize {
  return LETTER_COUNTRIES.includes(country) ? LETTER : A4;
}
