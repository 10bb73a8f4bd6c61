import { once } from "node:events";
import type { AddressInfo } from "node:net";
import cors from "cors";
import express, { json } from "express";
import { z } from "zod";
import { findOrCreateUser } from "@/server/account/find-or-create-user";
import { signSessionToken, verifySessionToken } from "@/server/auth/session-token";
import { createSession, type SessionContext } from "@/server/auth/sessions";
import { requestCodeSchema, type SignInResult } from "@/shared/schemas/auth";
import type { FakePushGateway } from "./fake-push-gateway";
import type { Mailbox } from "./mailbox";

export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Tests move the clock, which would expire a token that lasts an hour. */
const TOKEN_ISSUE_TIME = new Date("2099-01-01T00:00:00Z");

const filterSchema = z.object({ to: z.string().optional(), userId: z.string().optional() });

interface ToolsServer {
  url: string;
  stop(): Promise<void>;
}

async function signInWithoutCode(context: SessionContext, email: string): Promise<SignInResult> {
  const { authSecret } = context.config;
  const session = await createSession(context, await findOrCreateUser(context, email));
  const { sessionId } = await verifySessionToken(session.token, authSecret, context.clock.getNow());
  return { ...session, token: await signSessionToken(sessionId, authSecret, TOKEN_ISSUE_TIME) };
}

/** Serves test logins, the mailbox and the recorded pushes. It listens on loopback only, apart from the API. */
export async function startToolsServer(
  context: SessionContext,
  mailbox: Mailbox,
  pushGateway: FakePushGateway,
  port = 0,
): Promise<ToolsServer> {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }), json());

  app.post("/sessions", async (request, response) => {
    response.json(await signInWithoutCode(context, requestCodeSchema.parse(request.body).email));
  });
  app.get("/emails", (request, response) => {
    response.json(mailbox.listEmails(filterSchema.parse(request.query).to));
  });
  app.get("/pushes", (request, response) => {
    response.json(pushGateway.listPushes(filterSchema.parse(request.query).userId));
  });

  const httpServer = app.listen(port, "127.0.0.1");
  await once(httpServer, "listening");
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      await once(httpServer.close(), "close");
    },
  };
}
