import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { idParamsSchema } from "@/shared/schemas/common";
import { inboxQuerySchema, markInboxReadSchema } from "@/shared/schemas/inbox";
import { getInboxPage } from "./get-inbox-page";
import { listUnreadCounts } from "./list-unread-counts";
import { markInboxRead, markItemRead } from "./mark-read";

export function createInboxRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/inbox", async (request, response) => {
    const query = inboxQuerySchema.parse(request.query);
    response.json(await getInboxPage(context, request.user, query));
  });

  router.get("/inbox/unread-counts", async (request, response) => {
    response.json(toList(await listUnreadCounts(context.db, request.user.id)));
  });

  router.post("/inbox/read", async (request, response) => {
    const input = markInboxReadSchema.parse(request.body ?? {});
    await markInboxRead(context, request.user, input);
    response.sendStatus(204);
  });

  router.post("/inbox/:id/read", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await markItemRead(context, request.user, id);
    response.sendStatus(204);
  });

  return router;
}
