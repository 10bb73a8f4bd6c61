import sharp from "sharp";
import { ValidationError } from "@/server/http/errors";
import { LIGHT_COLORS } from "@/shared/brand";

const PHOTO_SIZE_PX = 512;
const MAX_MEGAPIXEL_COUNT = 64;

/** The first bytes of JPEG, PNG, WebP and GIF, in hexadecimal. Other formats, such as SVG, never reach a decoder. */
const SIGNATURE_PATTERNS = [/^ffd8ff/, /^89504e47/, /^52494646.{8}57454250/, /^47494638/];
const SIGNATURE_BYTE_COUNT = 12;

function hasSupportedSignature(upload: Buffer): boolean {
  const signature = upload.toString("hex", 0, SIGNATURE_BYTE_COUNT);
  return SIGNATURE_PATTERNS.some((pattern) => pattern.test(signature));
}

function rejectDamagedPhoto(): never {
  throw new ValidationError({ photo: "That photo is damaged and can’t be opened. Choose another." });
}

/** Converts a request body to an upright, square JPEG. sharp copies no metadata, such as the location, to its output. */
export async function normalizePhoto(upload: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(upload) || !hasSupportedSignature(upload)) {
    throw new ValidationError({ photo: "That file isn’t a photo we can use. Choose a JPEG, PNG, WebP or GIF." });
  }

  // Reading the header decodes no pixels.
  const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(rejectDamagedPhoto);
  if (width * height > MAX_MEGAPIXEL_COUNT * 1_000_000) {
    throw new ValidationError({ photo: `Choose a photo of at most ${MAX_MEGAPIXEL_COUNT} megapixels.` });
  }

  return image
    .autoOrient()
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX)
    .flatten({ background: LIGHT_COLORS.card })
    .jpeg()
    .toBuffer()
    .catch(rejectDamagedPhoto);
}
