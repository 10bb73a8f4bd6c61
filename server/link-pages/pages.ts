import { formatIncompletePhoneNumber } from "libphonenumber-js";
import type { BusinessRow } from "@/drizzle/schema";
import type { LinkPage } from "./render-link-page";

export const INVITE_PAGE: LinkPage = {
  title: "Join your team",
  message: "Your invite is waiting in the Dayleaf app.",
  appPath: "invite",
  hint: "On your phone, sign in with the email address that received the invite.",
};

export const UNKNOWN_BUSINESS_PAGE: LinkPage = {
  title: "We can’t find that business",
  message:
    "The link may be incomplete, or the business no longer takes bookings here. Ask them for their booking code.",
};

export const INVALID_APPOINTMENT_LINK_PAGE: LinkPage = {
  title: "This link is incomplete",
  message: "Open it again from your email, or look under Appointments in the Dayleaf app.",
};

export const RATE_LIMITED_PAGE: LinkPage = {
  title: "Just a moment",
  message: "Too many pages were opened from your network. Try again in a minute.",
};

export function buildBusinessPage({ name, address, bookingCode, phone }: BusinessRow): LinkPage {
  return {
    title: `Book with ${name}`,
    message: address,
    bookingCode,
    appPath: `b/${bookingCode}`,
    phone: { number: phone, label: formatIncompletePhoneNumber(phone) },
    hint: "In the app, you can also tap “Add\u00A0business” and enter the code.",
  };
}

/** Anyone can open the link, so the page neither reads the booking nor reveals whether it exists. */
export function buildAppointmentPage(bookingId: string): LinkPage {
  return {
    title: "Your appointment",
    message: "See the details, reschedule or cancel in the Dayleaf app.",
    appPath: `appointments/${bookingId}`,
    hint: "On your phone, sign in with the email address that received this link.",
  };
}
