import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { idParamsSchema } from "@/shared/schemas/common";
import { listDueTexts } from "./list-due-texts";
import { markTextSent } from "./mark-text-sent";

export function createTextsRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/texts", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listDueTexts(context, request.user, id)));
  });

  router.post("/texts/:id/sent", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await markTextSent(context, request.user, id);
    response.sendStatus(204);
  });

  return router;
}
