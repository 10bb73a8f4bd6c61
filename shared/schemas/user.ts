import { z } from "zod";
import { businessSchema, countrySchema } from "./business";
import { allowBlank, idSchema, instantSchema, nameSchema, phoneTextSchema } from "./common";
import { reminderChannelSchema, reminderChannelsSchema, reminderOffsetsSchema } from "./reminder";
import { staffRoleSchema } from "./staff";

export const userSchema = z.object({
  id: idSchema,
  /** Empty until the user enters a name after their first sign-in. */
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  /** Null if the user follows each business's offsets. */
  reminderOffsetsMin: z.array(z.int()).nullable(),
  reminderChannels: z.array(reminderChannelSchema),
  createdAt: instantSchema,
});

const membershipSchema = z.object({
  businessId: idSchema,
  staffId: idSchema,
  role: staffRoleSchema,
  business: businessSchema,
});

const inviteSchema = z.object({
  staffId: idSchema,
  businessName: z.string(),
  inviterName: z.string(),
  /** The name that the owner entered for the invited person. */
  inviteeName: z.string(),
  title: z.string(),
});

export const accountSchema = z.object({
  user: userSchema,
  memberships: z.array(membershipSchema),
  invitations: z.array(inviteSchema),
});

export const updateUserSchema = z
  .object({
    name: nameSchema,
    phone: allowBlank(phoneTextSchema),
    /** The region in which `phone` is read if it has no calling code. */
    phoneCountry: countrySchema,
    reminderOffsetsMin: reminderOffsetsSchema.nullable(),
    reminderChannels: reminderChannelsSchema,
  })
  .partial();

export type User = z.infer<typeof userSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type Account = z.infer<typeof accountSchema>;
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
