import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { getAddressKey } from "@/server/http/get-address-key";
import { toList } from "@/server/http/lists";
import { idParamsSchema } from "@/shared/schemas/common";
import { authenticationResponseSchema, registrationResponseSchema } from "@/shared/schemas/passkey";
import { buildAppleAppSiteAssociation, buildAssetLinks } from "./association-files";
import { deletePasskey, listPasskeyRows } from "./queries";
import { createRegistrationOptions, registerPasskey } from "./register-passkey";
import { serializePasskey } from "./serialize-passkey";
import { createAuthenticationOptions, signInWithPasskey } from "./sign-in-with-passkey";

/** Routes that need no session. */
export function createPublicPasskeysRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/.well-known/apple-app-site-association", (_request, response) => {
    response.json(buildAppleAppSiteAssociation(context.config));
  });

  router.get("/.well-known/assetlinks.json", (_request, response) => {
    response.json(buildAssetLinks(context.config));
  });

  router.post("/auth/passkey/login/options", async (request, response) => {
    response.json(await createAuthenticationOptions(context, getAddressKey(request.ip)));
  });

  router.post("/auth/passkey/login", async (request, response) => {
    const input = authenticationResponseSchema.parse(request.body);
    response.json(await signInWithPasskey(context, input));
  });

  return router;
}

export function createPasskeysRouter(context: ServerContext): Router {
  const router = Router();

  router.post("/auth/passkey/register/options", async (request, response) => {
    response.json(await createRegistrationOptions(context, request.user));
  });

  router.post("/auth/passkey/register", async (request, response) => {
    const input = registrationResponseSchema.parse(request.body);
    response.status(201).json(await registerPasskey(context, request.user, input));
  });

  router.get("/me/passkeys", async (request, response) => {
    const rows = await listPasskeyRows(context.db, request.user.id);
    response.json(toList(rows.map(serializePasskey)));
  });

  router.delete("/me/passkeys/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deletePasskey(context.db, request.user.id, id);
    response.sendStatus(204);
  });

  return router;
}
