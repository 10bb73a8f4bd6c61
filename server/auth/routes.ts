import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { getAddressKey } from "@/server/http/get-address-key";
import { refreshSessionSchema, requestCodeSchema, verifyCodeSchema } from "@/shared/schemas/auth";
import { deleteAllSessions, deleteSession, refreshSession } from "./sessions";
import { requestSignInCode, verifySignInCode } from "./sign-in-codes";

/** Routes that need no session. */
export function createSignInRouter(context: ServerContext): Router {
  const router = Router();

  router.post("/auth/code/request", async (request, response) => {
    const { email } = requestCodeSchema.parse(request.body);
    await requestSignInCode(context, email, getAddressKey(request.ip));
    response.sendStatus(204);
  });

  router.post("/auth/code/verify", async (request, response) => {
    const input = verifyCodeSchema.parse(request.body);
    response.json(await verifySignInCode(context, input));
  });

  router.post("/auth/refresh", async (request, response) => {
    const { refreshToken } = refreshSessionSchema.parse(request.body);
    response.json({ token: await refreshSession(context, refreshToken) });
  });

  return router;
}

export function createSessionRouter(context: ServerContext): Router {
  const router = Router();

  router.post("/auth/logout", async (request, response) => {
    await deleteSession(context, request.user.id, request.sessionId);
    response.sendStatus(204);
  });

  router.post("/auth/logout/all", async (request, response) => {
    await deleteAllSessions(context, request.user.id);
    response.sendStatus(204);
  });

  return router;
}
