declare module "qrcode" {
  interface SvgOptions {
    type: "svg";
    margin: number;
    errorCorrectionLevel: "L" | "M" | "Q" | "H";
    color: { dark: string };
  }

  export function toString(text: string, options: SvgOptions): Promise<string>;
}
