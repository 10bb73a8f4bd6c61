import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { deleteAccount } from "./delete-account";
import { previewDeletion } from "./preview-deletion";

export function createAccountDeletionRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/me/deletion-preview", async (request, response) => {
    response.json(await previewDeletion(context, request.user));
  });

  router.delete("/me", async (request, response) => {
    await deleteAccount(context, request.user);
    response.sendStatus(204);
  });

  return router;
}
