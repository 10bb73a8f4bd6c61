import { minutesInDay } from "date-fns/constants";
import { isSupportedCountry } from "libphonenumber-js";
import { z } from "zod";
import { allowBlank, buildLineSchema, emailSchema, idSchema, nameSchema, phoneTextSchema } from "./common";
import { reminderOffsetsSchema } from "./reminder";
import { serviceSchema } from "./service";
import { publicStaffMemberSchema } from "./staff";

export const SLOT_STEPS_MIN = [5, 10, 15, 30] as const;
export const DEFAULT_MAX_ADVANCE_DAYS = 90;

const businessCategorySchema = z.enum(
  [
    "hair_salon",
    "beauty_salon",
    "barbershop",
    "dental_clinic",
    "medical_clinic",
    "fitness_centre",
    "personal_trainer",
    "veterinary",
    "grooming",
    "therapist",
    "massage",
    "consultant",
    "other",
  ],
  "Choose a category",
);

export const countrySchema = z
  .string()
  .toUpperCase()
  .refine((country): boolean => isSupportedCountry(country), "Choose a country");

const slotStepSchema = z.literal(SLOT_STEPS_MIN, "Choose 5, 10, 15 or 30 minutes");

const noticePeriodSchema = z
  .int("Enter a whole number")
  .min(0, "This can’t be negative")
  .max(30 * minutesInDay, "Choose 30 days or less");

export const createBusinessSchema = z.object({
  name: nameSchema,
  category: businessCategorySchema,
  timeZone: buildLineSchema(64).min(1, "Choose a time zone"),
  country: countrySchema,
  currency: buildLineSchema(3).toUpperCase().min(3, "Choose a currency"),
  phone: phoneTextSchema.min(1, "Enter a phone number"),
  email: emailSchema,
  address: allowBlank(buildLineSchema(200)).optional(),
  slotStepMin: slotStepSchema,
  leadTimeMin: noticePeriodSchema,
  cancelCutoffMin: noticePeriodSchema,
  maxAdvanceDays: z
    .int("Enter a whole number")
    .min(1, "Choose at least 1 day")
    .max(730, "Choose 730 days or less")
    .optional(),
  reminderOffsetsMin: reminderOffsetsSchema.optional(),
});

export const updateBusinessSchema = createBusinessSchema.partial();

export const businessSchema = z.object({
  id: idSchema,
  /** Null once the owner has deleted their account, which also clears `active`. */
  ownerId: idSchema.nullable(),
  name: z.string(),
  category: businessCategorySchema,
  timeZone: z.string(),
  country: z.string(),
  currency: z.string(),
  phone: z.string(),
  email: z.string(),
  address: z.string().nullable(),
  bookingCode: z.string(),
  /** The link that the booking QR code holds. */
  bookingUrl: z.string(),
  slotStepMin: slotStepSchema,
  leadTimeMin: z.int(),
  cancelCutoffMin: z.int(),
  maxAdvanceDays: z.int(),
  reminderOffsetsMin: z.array(z.int()),
  active: z.boolean(),
});

export const businessDetailSchema = businessSchema.extend({
  isCurrencyLocked: z.boolean(),
  isTimeZoneLocked: z.boolean(),
});

/** A business with the services and staff that clients can book. */
export const businessCatalogSchema = z.object({
  business: businessSchema,
  services: z.array(serviceSchema),
  staff: z.array(publicStaffMemberSchema),
});

const namedCodeSchema = z.object({ code: z.string(), name: z.string() });

export const regionOptionsSchema = z.object({
  timeZones: z.array(z.string()),
  countries: z.array(namedCodeSchema),
  currencies: z.array(namedCodeSchema),
  currencyByCountry: z.record(z.string(), z.string()),
});

export type Business = z.infer<typeof businessSchema>;
export type BusinessDetail = z.infer<typeof businessDetailSchema>;
export type BusinessCatalog = z.infer<typeof businessCatalogSchema>;
export type BusinessCategory = z.infer<typeof businessCategorySchema>;
export type CreateBusinessInput = z.infer<typeof createBusinessSchema>;
export type UpdateBusinessInput = z.infer<typeof updateBusinessSchema>;
export type RegionOptions = z.infer<typeof regionOptionsSchema>;
