import { pino } from "pino";
import { createServer } from "./create-server";
import { closePools, createPools } from "./db/database";
import { runMigrations } from "./db/run-migrations";
import { parseEnvironment } from "./environment";
import { DEFAULT_RATE_LIMITS } from "./http/rate-limits";
import { CRON_ITEMS } from "./jobs/cron-items";
import { createMailTransport } from "./mail/create-mail-transport";
import { createRelayPushGateway } from "./push/relay-push-gateway";
import { serializeError } from "./serialize-error";

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const logger = pino({ serializers: { error: serializeError } });
  const pools = createPools(environment.DATABASE_URL, logger);
  await runMigrations(environment.DATABASE_URL);

  const server = createServer({
    config: {
      publicUrl: environment.PUBLIC_URL,
      passkeyOrigin: environment.PUBLIC_URL,
      appId: environment.APP_ID,
      appleTeamId: environment.APPLE_TEAM_ID,
      androidCertFingerprints: environment.ANDROID_CERT_FINGERPRINTS,
      appStoreUrl: environment.APP_STORE_URL,
      playStoreUrl: environment.PLAY_STORE_URL,
      authSecret: environment.AUTH_SECRET,
      mailFrom: environment.MAIL_FROM,
      trustedProxyCount: environment.TRUST_PROXY,
    },
    pools,
    mailTransport: createMailTransport(environment.SMTP_URL),
    pushGateway: createRelayPushGateway(pools.general, {
      relayUrl: environment.PUSH_RELAY_URL,
      appId: environment.APP_ID,
    }),
    clock: { getNow: () => new Date() },
    cronItems: CRON_ITEMS,
    rateLimits: { ...DEFAULT_RATE_LIMITS, requestsPerMin: environment.RATE_LIMIT_PER_MIN },
    logger,
  });
  const port = await server.start(environment.PORT, environment.HOST);
  logger.info({ port }, "server started");

  async function shutDown(): Promise<void> {
    await server.stop();
    await closePools(pools);
    logger.info("server stopped");
  }
  process.once("SIGTERM", shutDown);
  process.once("SIGINT", shutDown);
}

main().catch((error: Error) => {
  console.error(`Dayleaf failed to start: ${error.message}`);
  process.exit(1);
});
