import type { ICalCalendarMethod } from "ical-generator";

/** The highlighted block that says when. */
export interface EmailCard {
  title: string;
  subtitle: string;
  lines?: string[];
  isCancelled?: boolean;
}

export interface EmailDetail {
  label: string;
  /** A detail without a value is omitted. */
  value: string | null | undefined;
  url?: string;
}

/** The parts of an email, in display order. Every string is plain text, which the HTML template escapes. */
export interface EmailContent {
  subject: string;
  /** The business on whose behalf the email is sent. */
  businessName?: string;
  heading: string;
  introduction: string;
  code?: string;
  card?: EmailCard;
  details?: EmailDetail[];
  button?: { label: string; url: string };
  hint: string;
}

export interface CalendarFile {
  method: ICalCalendarMethod;
  content: string;
}
