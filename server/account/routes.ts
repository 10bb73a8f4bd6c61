import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { updateUserSchema } from "@/shared/schemas/user";
import { getAccount } from "./get-account";
import { updateUser } from "./update-user";

export function createAccountRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/me", async (request, response) => {
    response.json(await getAccount(context, request.user));
  });

  router.patch("/me", async (request, response) => {
    const input = updateUserSchema.parse(request.body);
    response.json(await updateUser(context, request.user, input));
  });

  return router;
}
