import cors from "cors";
import type { RequestHandler } from "express";
import type { CronItem } from "graphile-worker";
import { pino, stdSerializers, type Logger } from "pino";
import type { Clock, ServerConfig, ServerContext } from "@/server/context";
import { createServer } from "@/server/create-server";
import { closePools, createPools } from "@/server/db/database";
import { runMigrations } from "@/server/db/run-migrations";
import type { RateLimits } from "@/server/http/rate-limits";
import { CRON_ITEMS } from "@/server/jobs/cron-items";
import { createMailTransport } from "@/server/mail/create-mail-transport";
import { createFakePushGateway, type FakePushGateway } from "./fake-push-gateway";
import { startMailbox, type Mailbox, type ReceivedEmail } from "./mailbox";
import { LOOPBACK_ORIGIN_PATTERN, startToolsServer } from "./tools-server";

const DEV_RATE_LIMITS: RateLimits = {
  requestsPerMin: 1_000_000,
  hourly: {
    signInCodesPerEmail: 100_000,
    signInCodesPerIp: 100_000,
    passkeyChallengesPerIp: 100_000,
    passkeyChallengesPerUser: 100_000,
    emailsPerUser: 100_000,
    businessesPerUser: 100_000,
    invitesPerUser: 100_000,
    inviteResendsPerStaffMember: 100_000,
    photoUploadsPerUser: 100_000,
  },
};

export const DEV_CONFIG: ServerConfig = {
  publicUrl: "https://dayleaf.example",
  passkeyOrigin: "https://dayleaf.example",
  appId: "app.dayleaf",
  androidCertFingerprints: [],
  authSecret: "development-secret-that-protects-no-real-data",
  mailFrom: "Dayleaf <hello@dayleaf.example>",
  trustedProxyCount: 0,
};

export interface DevServerOptions {
  databaseUrl: string;
  clock: Clock;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to a free port. */
  toolsPort?: number;
  /** Defaults to loopback. */
  host?: string;
  config?: Partial<ServerConfig>;
  cronItems?: CronItem[];
  rateLimits?: RateLimits;
  logger?: Logger;
  extraMiddleware?: RequestHandler[];
  onEmail?: (email: ReceivedEmail) => void;
}

export interface DevServer {
  url: string;
  toolsUrl: string;
  context: ServerContext;
  mailbox: Mailbox;
  pushGateway: FakePushGateway;
  stop(): Promise<void>;
}

/** Starts the real server with a fake push gateway, a local SMTP server, high limits and CORS for the preview. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    databaseUrl,
    clock,
    port = 0,
    host = "127.0.0.1",
    cronItems = CRON_ITEMS,
    rateLimits = DEV_RATE_LIMITS,
  } = options;
  await runMigrations(databaseUrl);

  const logger = options.logger ?? pino({ level: "error", serializers: { error: stdSerializers.err } });
  const pools = createPools(databaseUrl, logger);
  const mailbox = await startMailbox(options.onEmail);
  const mailTransport = createMailTransport(mailbox.smtpUrl);
  const pushGateway = createFakePushGateway(pools.general);
  const allowPreview = cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: "*", maxAge: 600 });

  const server = createServer(
    {
      config: { ...DEV_CONFIG, ...options.config },
      pools,
      mailTransport,
      pushGateway,
      clock,
      cronItems,
      rateLimits,
      logger,
    },
    [allowPreview, ...(options.extraMiddleware ?? [])],
  );
  const boundPort = await server.start(port, host);
  const toolsServer = await startToolsServer(server.context, mailbox, pushGateway, options.toolsPort);

  return {
    url: `http://127.0.0.1:${boundPort}`,
    toolsUrl: toolsServer.url,
    context: server.context,
    mailbox,
    pushGateway,
    async stop() {
      await Promise.all([server.stop(), toolsServer.stop()]);
      await Promise.all([mailbox.stop(), closePools(pools)]);
    },
  };
}
