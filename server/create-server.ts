import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import type { ServerContext, ServerDependencies } from "./context";
import { createDatabase } from "./db/database";
import { createApp } from "./http/create-app";
import { startJobRunners } from "./jobs/start-job-runners";
import type { JobRunner } from "./jobs/start-runner";
import { createLiveUpdates } from "./live/create-live-updates";

/** Longer than the idle timeout of common proxies, which answer 502 if they reuse a connection just as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

export interface Server {
  context: ServerContext;
  /** Starts serving and returns the bound port, which the system chooses if `port` is 0. */
  start(port: number, host?: string): Promise<number>;
  /** Finishes the work in progress. The caller closes the dependencies that it passed in. */
  stop(): Promise<void>;
}

/** `extraMiddleware` runs before the server's own middleware and routes. */
export function createServer(dependencies: ServerDependencies, extraMiddleware: RequestHandler[] = []): Server {
  const context: ServerContext = { ...dependencies, db: createDatabase(dependencies.pools.general) };
  const httpServer = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context, extraMiddleware));
  const liveUpdates = createLiveUpdates(context, httpServer);
  let jobRunners: JobRunner | undefined;

  return {
    context,

    async start(port, host) {
      jobRunners = await startJobRunners(context);
      await liveUpdates.start();
      await once(httpServer.listen(port, host), "listening");
      return (httpServer.address() as AddressInfo).port;
    },

    async stop() {
      // A busy keep-alive connection, such as a reverse proxy's, would otherwise keep the server open.
      httpServer.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
      httpServer.keepAliveTimeout = 1;
      await liveUpdates.stop();
      await once(httpServer.close(), "close");
      await jobRunners?.stop();
    },
  };
}
