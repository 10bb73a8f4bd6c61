import { raw, Router } from "express";
import type { ServerContext } from "@/server/context";
import { getAddressKey } from "@/server/http/get-address-key";
import { limitRequestRate } from "@/server/http/rate-limits";
import { idParamsSchema } from "@/shared/schemas/common";
import { MAX_PHOTO_SIZE_MB } from "@/shared/schemas/staff";
import { getPhotoContent } from "./queries";
import { deleteStaffPhoto, setStaffPhoto } from "./staff-photo";

const PHOTO_HEADERS = {
  "Content-Type": "image/jpeg",
  "Cache-Control": "private, max-age=31536000, immutable",
  "Cross-Origin-Resource-Policy": "cross-origin",
};

/** Needs no token: clients see staff photos, and a photo's id is random. */
export function createPublicPhotosRouter(context: ServerContext): Router {
  const router = Router();
  const limitByAddress = limitRequestRate(context.rateLimits, (request) => getAddressKey(request.ip));

  router.get("/photos/:id", limitByAddress, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const content = await getPhotoContent(context.db, id);
    response.set(PHOTO_HEADERS).send(content);
  });

  return router;
}

export function createStaffPhotosRouter(context: ServerContext): Router {
  const router = Router();
  const readUpload = raw({ type: () => true, limit: `${MAX_PHOTO_SIZE_MB}mb`, inflate: false });

  router.put("/staff/:id/photo", readUpload, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await setStaffPhoto(context, request.user, id, request.body));
  });

  router.delete("/staff/:id/photo", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteStaffPhoto(context, request.user, id);
    response.sendStatus(204);
  });

  return router;
}
