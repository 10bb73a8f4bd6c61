import { randomUUID } from "node:crypto";
import type { Booking } from "@/shared/schemas/booking";
import { buildBusinessInput, buildShift } from "./fixtures";

interface SampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const DATE = "2027-03-10";
const START_AT = "2027-03-10T09:00:00Z";
const CONTACT = { name: "Tom Reyes", phone: "030 23125001", email: "tom@example.com" };
const SHIFT = buildShift("09:00-17:00", ["12:00-13:00"]);
const PERIOD = { firstDate: DATE, lastDate: DATE };
const CREDENTIAL = { id: "aWQ", type: "public-key" };
const STAFF_OPTIONS = {
  staffNote: "Regular",
  allowOutsideHours: true,
  notifyClient: false,
  durationMin: 45,
  priceMinor: 900,
};

/** Returns a well-formed request with every field for each route. The ids are those of `booking`. */
export function buildSampleRequests(booking: Booking): Record<string, SampleRequest> {
  const { businessId, serviceId, staffId, clientId, version } = booking;
  const unknownId = randomUUID();
  const forBusiness = { params: { id: businessId } };
  const forService = { params: { id: serviceId } };
  const forStaff = { params: { id: staffId } };
  const forStaffDate = { params: { id: staffId, date: DATE } };
  const forClient = { params: { id: clientId } };
  const forBooking = { params: { id: booking.id } };
  const forUnknownId = { params: { id: unknownId } };

  const acknowledgement = { acknowledgedBookingIds: [booking.id] };
  const business = buildBusinessInput({ address: "Lindenstraße 14", maxAdvanceDays: 30, reminderOffsetsMin: [60] });
  const service = {
    name: "Trim",
    description: "Dry",
    durationMin: 30,
    bufferMin: 5,
    priceMinor: 900,
    staffIds: [staffId],
    archived: false,
  };
  const staffMember = { ...CONTACT, title: "Barber", colour: "#3B82F6", bookable: true, serviceIds: [serviceId] };
  const timeOff = { startAt: START_AT, endAt: "2027-03-10T12:00:00Z", reason: "Dentist", ...acknowledgement };
  const closedPeriod = { ...PERIOD, reason: "Holiday", ...acknowledgement };
  const slot = { serviceId, staffId, startAt: START_AT };
  const series = { ...slot, durationMin: 30, recurrence: { intervalWeeks: 1, weekdays: [3], visitCount: 3 } };
  const batch = { bookings: [{ id: booking.id, version }] };

  return {
    "GET /health": {},
    "GET /b/:code": { params: { code: "K7M2QP" } },
    "GET /invite": {},
    "GET /favicon.ico": {},
    "GET /appointments/:id": forUnknownId,
    "GET /photos/:id": forUnknownId,
    "GET /.well-known/apple-app-site-association": {},
    "GET /.well-known/assetlinks.json": {},

    "POST /auth/code/request": { body: { email: CONTACT.email } },
    "POST /auth/code/verify": { body: { email: CONTACT.email, code: "123456" } },
    "POST /auth/refresh": { body: { refreshToken: "token" } },
    "POST /auth/logout": {},
    "POST /auth/logout/all": {},
    "POST /auth/passkey/register/options": {},
    "POST /auth/passkey/register": {
      body: { ...CREDENTIAL, response: { clientDataJSON: "e30", attestationObject: "oA" } },
    },
    "POST /auth/passkey/login/options": {},
    "POST /auth/passkey/login": {
      body: {
        ...CREDENTIAL,
        response: { clientDataJSON: "e30", authenticatorData: "AA", signature: "AA", userHandle: "AA" },
      },
    },
    "GET /me/passkeys": {},
    "DELETE /me/passkeys/:id": forUnknownId,
    "GET /me": {},
    "PATCH /me": { body: { ...CONTACT, phoneCountry: "DE", reminderOffsetsMin: [60], reminderChannels: ["email"] } },
    "DELETE /me": {},
    "GET /me/deletion-preview": {},
    "PUT /me/device": { body: { platform: "ios", pushToken: "token" } },
    "GET /me/bookings": { query: { period: "past", businessId, cursor: booking.id } },
    "GET /me/businesses": {},
    "PUT /me/businesses/:id": forBusiness,
    "DELETE /me/businesses/:id": forBusiness,

    "GET /region-options": {},
    "POST /businesses": { body: business },
    "GET /businesses/by-code/:code": { params: { code: "K7M2QP" } },
    "GET /businesses/:id": forBusiness,
    "PATCH /businesses/:id": { ...forBusiness, body: business },
    "GET /businesses/:id/services": forBusiness,
    "POST /businesses/:id/services": { ...forBusiness, body: service },
    "PATCH /services/:id": { ...forService, body: service },
    "DELETE /services/:id": forService,

    "GET /businesses/:id/staff": forBusiness,
    "POST /businesses/:id/staff": { ...forBusiness, body: staffMember },
    "GET /businesses/:id/next-working-dates": forBusiness,
    "PATCH /staff/:id": { ...forStaff, body: staffMember },
    "DELETE /staff/:id": forStaff,
    "POST /staff/:id/invite": forStaff,
    "POST /staff/:id/accept": forStaff,
    "POST /staff/:id/decline": forStaff,
    "PUT /staff/:id/photo": { ...forStaff, body: {} },
    "DELETE /staff/:id/photo": forStaff,
    "GET /staff/:id/upcoming-bookings": forStaff,
    "POST /staff/:id/reassign-bookings": { ...forStaff, body: { ...batch, targetStaffId: "any" } },
    "POST /staff/:id/cancel-bookings": { ...forStaff, body: batch },

    "GET /staff/:id/hours": forStaff,
    "PUT /staff/:id/hours": {
      ...forStaff,
      body: { shifts: [{ ...SHIFT, weekday: 2 }], autoBreakRule: { afterMin: 60, breakMin: 5 }, ...acknowledgement },
    },
    "GET /businesses/:id/time-off": forBusiness,
    "GET /staff/:id/time-off": forStaff,
    "POST /staff/:id/time-off": { ...forStaff, body: timeOff },
    "PUT /time-off/:id": { ...forUnknownId, body: timeOff },
    "DELETE /time-off/:id": forUnknownId,
    "GET /staff/:id/shift-overrides": forStaff,
    "PUT /staff/:id/shift-overrides/:date": { ...forStaffDate, body: { shifts: [SHIFT], ...acknowledgement } },
    "POST /staff/:id/shift-overrides/:date/reset": { ...forStaffDate, body: acknowledgement },
    "GET /businesses/:id/closed-dates": forBusiness,
    "POST /businesses/:id/closed-dates": { ...forBusiness, body: closedPeriod },
    "PUT /businesses/:id/closed-dates": { ...forBusiness, query: PERIOD, body: closedPeriod },
    "DELETE /businesses/:id/closed-dates": { ...forBusiness, query: PERIOD },

    "GET /availability": {
      query: {
        serviceId,
        staffId,
        date: DATE,
        dayCount: 7,
        excludeBookingId: booking.id,
        source: "staff",
        durationMin: 30,
      },
    },
    "GET /businesses/:id/home": forBusiness,
    "GET /businesses/:id/attention": { ...forBusiness, query: { reason: "unmarked" } },
    "POST /businesses/:id/complete-bookings": { ...forBusiness, body: batch },
    "GET /businesses/:id/report": { ...forBusiness, query: { period: "month", date: DATE } },
    "GET /businesses/:id/calendar": { ...forBusiness, query: { date: DATE, dayCount: 7, staffId } },
    "POST /bookings": { body: { ...slot, ...STAFF_OPTIONS, source: "staff", client: CONTACT, note: "Short" } },
    "GET /bookings/:id": forBooking,
    "PATCH /bookings/:id": {
      ...forBooking,
      body: { ...STAFF_OPTIONS, version, staffId, clientId, startAt: START_AT, status: "confirmed", note: "Short" },
    },
    "POST /bookings/:id/cancel": { ...forBooking, body: { version, notifyClient: false } },
    "POST /series/preview": { body: series },
    "POST /series": { body: { ...series, ...STAFF_OPTIONS, clientId, skippedStarts: [START_AT] } },
    "GET /bookings/:id/series": forBooking,
    "POST /bookings/:id/move-following": {
      ...forBooking,
      body: { version, staffId, startAt: START_AT, allowOutsideHours: true, notifyClient: false },
    },
    "POST /bookings/:id/reprice-following": { ...forBooking, body: { version, priceMinor: 4000 } },
    "POST /bookings/:id/cancel-following": { ...forBooking, body: { version, notifyClient: false } },

    "GET /businesses/:id/clients": { ...forBusiness, query: { query: "mia", sort: "recent", cursor: clientId } },
    "GET /businesses/:id/clients/count": forBusiness,
    "GET /businesses/:id/clients/duplicates": { ...forBusiness, query: CONTACT },
    "POST /businesses/:id/clients": { ...forBusiness, body: { ...CONTACT, note: "Regular" } },
    "GET /clients/:id": forClient,
    "GET /clients/:id/bookings": { ...forClient, query: { period: "past", cursor: booking.id } },
    "PATCH /clients/:id": { ...forClient, body: { ...CONTACT, note: "Regular", blocked: true } },
    "POST /clients/:id/merge": { ...forClient, body: { duplicateId: unknownId, name: CONTACT.name } },
    "DELETE /clients/:id": { ...forClient, query: { cancelUpcomingBookings: true } },
    "GET /businesses/:id/exports/clients": { ...forBusiness, query: { decimalSeparator: "," } },
    "GET /businesses/:id/exports/bookings": { ...forBusiness, query: { decimalSeparator: "," } },

    "GET /inbox": { query: { businessId, cursor: unknownId } },
    "GET /inbox/unread-counts": {},
    "POST /inbox/read": { body: { businessId, bookingId: booking.id, newestItemId: unknownId } },
    "POST /inbox/:id/read": forUnknownId,
    "GET /businesses/:id/texts": forBusiness,
    "POST /texts/:id/sent": forUnknownId,
  };
}
