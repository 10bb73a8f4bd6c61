import { z } from "zod";
import {
  allowBlank,
  buildLineSchema,
  emailSchema,
  idSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  phoneTextSchema,
} from "./common";

export const MAX_STAFF_COUNT = 200;
export const MAX_PHOTO_SIZE_MB = 15;

const MAX_OFFERED_SERVICE_COUNT = 500;

export const STAFF_COLOURS = [
  "#8B5CF6",
  "#3B82F6",
  "#F97316",
  "#EC4899",
  "#06B6D4",
  "#10B981",
  "#F59E0B",
  "#EF4444",
] as const;

export const staffRoleSchema = z.enum(["owner", "staff"]);
const inviteStatusSchema = z.enum(["pending", "accepted", "declined"]);

/** One staff member's id, or `any` for whoever is available. */
export const staffSelectionSchema = z.union([z.literal("any"), idSchema]);

export const createStaffMemberSchema = z.object({
  name: nameSchema,
  email: allowBlank(emailSchema).optional(),
  phone: allowBlank(phoneTextSchema).optional(),
  title: buildLineSchema(MAX_NAME_LENGTH),
  colour: z
    .string()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, "Choose a colour"),
  bookable: z.boolean().optional(),
  /** Replaces the services that the staff member offers. */
  serviceIds: z
    .array(idSchema)
    .max(MAX_OFFERED_SERVICE_COUNT)
    .overwrite((serviceIds) => [...new Set(serviceIds)])
    .optional(),
});

export const updateStaffMemberSchema = createStaffMemberSchema.partial();

/** The fields that a staff member may change on their own profile. */
export const staffContactSchema = createStaffMemberSchema.pick({ email: true, phone: true });

/** A staff member as clients see them: without contact details. */
export const publicStaffMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  title: z.string(),
  colour: z.string(),
  photoId: idSchema.nullable(),
});

export const staffMemberSchema = publicStaffMemberSchema.extend({
  businessId: idSchema,
  /** Null until the invite is accepted, and again once that account is deleted. */
  userId: idSchema.nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: staffRoleSchema,
  inviteStatus: inviteStatusSchema,
  bookable: z.boolean(),
});

export const nextWorkingDateSchema = z.object({
  staffId: idSchema,
  /** The first date after today with working time, or null if the next `MAX_DAY_COUNT` days have none. */
  date: localDateSchema.nullable(),
});

export type StaffRole = z.infer<typeof staffRoleSchema>;
export type InviteStatus = z.infer<typeof inviteStatusSchema>;
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type PublicStaffMember = z.infer<typeof publicStaffMemberSchema>;
export type CreateStaffMemberInput = z.infer<typeof createStaffMemberSchema>;
export type UpdateStaffMemberInput = z.infer<typeof updateStaffMemberSchema>;
export type NextWorkingDate = z.infer<typeof nextWorkingDateSchema>;
