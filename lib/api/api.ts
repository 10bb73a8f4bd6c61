import { createApi } from "@reduxjs/toolkit/query/react";
import type { ApiError } from "./api-error";
import { sendAuthorizedRequest } from "./base-query";

/** Each resource adds its endpoints to this API in its own file. */
export const api = createApi({
  baseQuery: sendAuthorizedRequest,
  catchSchemaFailure: (): ApiError => ({ code: "internal_error", details: {} }),
  // `Schedule` marks everything derived from bookings or working time: calendars, availability, lists and figures.
  tagTypes: [
    "Account",
    "Business",
    "Client",
    "Hours",
    "Inbox",
    "Passkey",
    "SavedBusiness",
    "Schedule",
    "Service",
    "Staff",
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** A booking write also changes its client's visit counts and adds an inbox item. */
export const BOOKING_CHANGE_TAGS = ["Schedule", "Client", "Inbox"] as const;
