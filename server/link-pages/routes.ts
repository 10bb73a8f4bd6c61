import { Router, type ErrorRequestHandler, type Response } from "express";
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
import { renderFavicon } from "./render-favicon";
import { renderLinkPage, type LinkPage } from "./render-link-page";

/** The public pages that a browser shows for the app's links. They only read. */
export function createLinkPagesRouter({ config, db, rateLimits }: ServerContext): Router {
  function sendPage(response: Response, status: number, page: LinkPage): void {
    response.status(status).send(renderLinkPage(page, config));
  }

  const handleRateLimitError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
    if (!(error instanceof RateLimitError)) return next(error);
    response.set("Retry-After", String(error.retryAfterSec));
    sendPage(response, error.status, RATE_LIMITED_PAGE);
  };

  const router = Router();
  router.use(
    ["/b", "/invite", "/appointments", "/favicon.ico"],
    limitRequestRate(rateLimits, (request) => getAddressKey(request.ip)),
    handleRateLimitError,
  );

  router.get("/b/:code", async (request, response) => {
    const business = await findBusinessByCode(db, request.params.code);
    if (business) sendPage(response, 200, buildBusinessPage(business));
    else sendPage(response, 404, UNKNOWN_BUSINESS_PAGE);
  });

  router.get("/invite", (_request, response) => {
    sendPage(response, 200, INVITE_PAGE);
  });

  router.get("/appointments/:id", (request, response) => {
    const bookingId = idSchema.safeParse(request.params.id).data;
    if (bookingId) sendPage(response, 200, buildAppointmentPage(bookingId));
    else sendPage(response, 404, INVALID_APPOINTMENT_LINK_PAGE);
  });

  router.get("/favicon.ico", async (_request, response) => {
    const favicon = await renderFavicon();
    response.type("png").set("Cache-Control", "public, max-age=604800").send(favicon);
  });

  return router;
}
