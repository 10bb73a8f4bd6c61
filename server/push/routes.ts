import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { deviceSchema } from "@/shared/schemas/push";
import { updateDevice } from "./update-device";

export function createPushRouter(context: ServerContext): Router {
  const router = Router();

  router.put("/me/device", async (request, response) => {
    await updateDevice(context, request.user.id, request.sessionId, deviceSchema.parse(request.body));
    response.sendStatus(204);
  });

  return router;
}
