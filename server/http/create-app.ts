import { sql } from "drizzle-orm";
import express, { json, type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { createAccountDeletionRouter } from "@/server/account-deletion/routes";
import { createAccountRouter } from "@/server/account/routes";
import { requireSession } from "@/server/auth/require-session";
import { createSessionRouter, createSignInRouter } from "@/server/auth/routes";
import { createAvailabilityRouter } from "@/server/availability/routes";
import { createBookingsRouter } from "@/server/bookings/routes";
import { createBusinessesRouter } from "@/server/businesses/routes";
import { createCalendarRouter } from "@/server/calendar/routes";
import { createClientsRouter } from "@/server/clients/routes";
import type { ServerContext } from "@/server/context";
import { createExportsRouter } from "@/server/exports/routes";
import { createHomeRouter } from "@/server/home/routes";
import { createHoursRouter } from "@/server/hours/routes";
import { createInboxRouter } from "@/server/inbox/routes";
import { createLinkPagesRouter } from "@/server/link-pages/routes";
import { createPasskeysRouter, createPublicPasskeysRouter } from "@/server/passkeys/routes";
import { createPublicPhotosRouter, createStaffPhotosRouter } from "@/server/photos/routes";
import { createPushRouter } from "@/server/push/routes";
import { createReassignmentRouter } from "@/server/reassignment/routes";
import { createReportsRouter } from "@/server/reports/routes";
import { createSavedBusinessesRouter } from "@/server/saved-businesses/routes";
import { createSeriesRouter } from "@/server/series/routes";
import { createServicesRouter } from "@/server/services/routes";
import { createStaffRouter } from "@/server/staff/routes";
import { createTextsRouter } from "@/server/texts/routes";
import { createErrorHandler } from "./create-error-handler";
import { createRequestLogger } from "./create-request-logger";
import { NotFoundError } from "./errors";
import { getAddressKey } from "./get-address-key";
import { parseQueryString } from "./parse-query-string";
import { limitRequestRate } from "./rate-limits";

const MAX_JSON_BODY_SIZE = "256kb";

export function createApp(context: ServerContext, extraMiddleware: RequestHandler[]): Express {
  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  app.set("etag", false);
  app.set("query parser", parseQueryString);

  app.use(...extraMiddleware, createRequestLogger(context.logger), helmet());
  app.use((_request, response, next) => {
    // The app sets its clock from `Date`, so that a phone with a wrong clock still shows the right cutoff.
    response.set({ "Cache-Control": "no-store", Date: context.clock.getNow().toUTCString() });
    next();
  });
  app.use(json({ limit: MAX_JSON_BODY_SIZE }));

  app.get("/health", async (_request, response) => {
    await context.db.execute(sql`select 1`);
    response.json({ status: "ok" });
  });

  app.use(
    "/auth",
    limitRequestRate(context.rateLimits, (request) => getAddressKey(request.ip)),
  );
  app.use(createSignInRouter(context));
  app.use(createLinkPagesRouter(context));
  app.use(createPublicPasskeysRouter(context));
  app.use(createPublicPhotosRouter(context));

  app.use(requireSession(context));
  app.use(limitRequestRate(context.rateLimits, (request) => request.user.id));
  app.use(createAvailabilityRouter(context));
  app.use(createAccountRouter(context));
  app.use(createAccountDeletionRouter(context));
  app.use(createBookingsRouter(context));
  app.use(createBusinessesRouter(context));
  app.use(createCalendarRouter(context));
  app.use(createClientsRouter(context));
  app.use(createExportsRouter(context));
  app.use(createHomeRouter(context));
  app.use(createHoursRouter(context));
  app.use(createInboxRouter(context));
  app.use(createPasskeysRouter(context));
  app.use(createPushRouter(context));
  app.use(createReassignmentRouter(context));
  app.use(createReportsRouter(context));
  app.use(createSavedBusinessesRouter(context));
  app.use(createSeriesRouter(context));
  app.use(createServicesRouter(context));
  app.use(createSessionRouter(context));
  app.use(createStaffPhotosRouter(context));
  app.use(createStaffRouter(context));
  app.use(createTextsRouter(context));

  app.use((request) => {
    throw new NotFoundError("route", `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
