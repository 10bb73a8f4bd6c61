import type { CronItem } from "graphile-worker";
import type { Transporter } from "nodemailer";
import type { Logger } from "pino";
import type { Database, DatabasePools } from "./db/database";
import type { RateLimits } from "./http/rate-limits";
import type { PushGateway } from "./push/push-gateway";

export interface Clock {
  getNow(): Date;
}

export interface ServerConfig {
  /** The origin of links, without a trailing slash. */
  publicUrl: string;
  /** The origin that passkeys are bound to. Changing its host invalidates every passkey. */
  passkeyOrigin: string;
  /** The iOS bundle identifier and the Android package name. */
  appId: string;
  appleTeamId?: string;
  /** The SHA-256 fingerprints of the Android signing certificates, as `AB:CD:…`. */
  androidCertFingerprints: string[];
  /** The app's store listings, which the link pages offer. */
  appStoreUrl?: string;
  playStoreUrl?: string;
  authSecret: string;
  mailFrom: string;
  /** The number of reverse proxies in front of the server. */
  trustedProxyCount: number;
}

/** Everything that an entry point chooses for the server. */
export interface ServerDependencies {
  config: ServerConfig;
  pools: DatabasePools;
  mailTransport: Transporter;
  pushGateway: PushGateway;
  clock: Clock;
  cronItems: CronItem[];
  rateLimits: RateLimits;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  /** Runs each query on any free connection. Inside a transaction, query through the transaction instead. */
  db: Database;
}
