import { Router, type ErrorRequestHandler } from "express";
import { findBusinessByCode } from "@/server/businesses/queries";
import type { ServerContext } from "@/server/context";
import { RateLimitError } from "@/server/http/errors";
import { getAddressKey } from "@/server/http/get-address-key";
import { limitRequestRate } from "@/server/http/rate-limits";
import { idSchema } from "@/shared/schemas/common";
import {
  buildAppointmentPage,
  buildBusinessPage,
  INVALID_APPOINTMENT_LINK_PAGE,
  INVITE_PAGE,
  RATE_LIMITED_PAGE,
  UNKNOWN_BUSINESS_PAGE,
} from "./pages";
import { renderLinkPage } from "./render-link-page";

const handleRateLimitError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (!(error instanceof RateLimitError)) return next(error);
  response.status(error.status).set("Retry-After", String(error.retryAfterSec)).send(renderLinkPage(RATE_LIMITED_PAGE));
};

/** The public pages that a browser shows for the app's links. They only read. */
export function createLinkPagesRouter(context: ServerContext): Router {
  const router = Router();
  router.use(
    ["/b", "/invite", "/appointments"],
    limitRequestRate(context.rateLimits, (request) => getAddressKey(request.ip)),
    handleRateLimitError,
  );

  router.get("/b/:code", async (request, response) => {
    const business = await findBusinessByCode(context.db, request.params.code);
    if (business) response.send(renderLinkPage(buildBusinessPage(business)));
    else response.status(404).send(renderLinkPage(UNKNOWN_BUSINESS_PAGE));
  });

  router.get("/invite", (_request, response) => {
    response.send(renderLinkPage(INVITE_PAGE));
  });

  router.get("/appointments/:id", (request, response) => {
    const bookingId = idSchema.safeParse(request.params.id).data;
    if (bookingId) response.send(renderLinkPage(buildAppointmentPage(bookingId)));
    else response.status(404).send(renderLinkPage(INVALID_APPOINTMENT_LINK_PAGE));
  });

  return router;
}
