import type { PhotoPickerAdapter } from "@/lib/device/photo-picker";

/** A drawn portrait: WebP, 160 by 160 pixels. */
const SAMPLE_PHOTO_BASE64 =
  "UklGRk4DAABXRUJQVlA4IEIDAABQGACdASqgAKAAPrVYqEynJaSiKBM5mOAWiWdu3V4tXmu0vUvzNvS1z3QK2eWlpAmf926UvZGo2VPZVfoqfbdBZE/oQgA9q14aEEBdgIxDYCAiQB7ABljUVNuq5Nb7CcLYoN1bFJyno6gAhJSP0Sa8Si0hBUk50OdTUlqe+p9JHV2C6HyKFw3MTqx1N30rXB+GsvVpHGXIfsk5OP/ZDgLggta1ES2nXf66zmk5o4mYikve05TmXQis7cNnq1EG6w9KSum661N9e+1H4AD+8skAGQj+OoO//PBa2hxLCnRIpOqXiTsHidk6r/DVBiAnIGyGCkAs/98RxoBwpavZSPWmvsnXuouintzfTzg8eiDro1amW82e7NhKnbatmuWV6Nt9xtjbrqxITRJxspdt2HLOc3ga5JRikcAuSzob2WD0CXe97/Fev1/nZL331cevvDIYpS5AcAuKlARJmy5zIh/LHCP4p4c1AeLn8/QlzLuaMG21RKpEFNyZRT3F9TTBAEN02nw0PZorlpXLZHN7VqE1zJhOMhsqEBBqMcM6AL352mxt+k65ZSVPDzZnDL2rzzSUBPCqpp5JlGPP14YWmcUhMEePnmoqyjeEJtqHZ0QKQDgel4DPShFjPYxrhE+XFMCBZKUW+yvYa7Vmr6St5KWZYJ4G4g1g5sAp24/V7bpyedhyaA7kybqDdtq5evVWNAhJuDF9cnZIu8GVDkjILwJ4uqrTPxEXPlwnYyzurbMy/5+HJ9gezG6sc+1P3GTaXfoT1ynypS6PNKF/jZ1mZPm73w79Srv9YDnTQoAOxzNQYEfQ6W267mZDI9rVqxpkg8Y/gYc1/Cehzespb1rfR+tQJ34YCkKOKzsGKL3IaE6NvQNt8VJglCLXSpSB2fPvm4F7ELtuKvAbu4CWALs/RE+X2Wrsqwgmez2paUENxsS3ho3GSrU5rlU1+arp9U6eHeDuiXjuqXFe6gCtjvCCwMalQgu11DduwCi5tSGlMu3PyfV2m9wjwAIaQPKP7pHKH1QVkK/CaoiDYAEBFXht73pp3o8IBieOrmmQl3PkM2JRssMJeByyFotePS3I+20AlGzAFGC3N6vICHqNlS2TdQAAAAA=";

export interface FakePhotoPicker extends PhotoPickerAdapter {
  /** What the user picks. Null cancels the picker. */
  photo: ArrayBuffer | null;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    photo: Uint8Array.from(atob(SAMPLE_PHOTO_BASE64), (character) => character.charCodeAt(0)).buffer,
    pickPhoto: async () => picker.photo,
  };
  return picker;
}
