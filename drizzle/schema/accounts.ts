import { bigint, index, integer, pgTable, text, uuid, varchar } from "drizzle-orm/pg-core";
import type { ReminderChannel } from "@/shared/schemas/reminder";
import { bytea, timestamptz } from "./column-types";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** The WebAuthn user handle. */
  authId: uuid().notNull().unique("users_auth_id_unique").defaultRandom(),
  name: text().notNull().default(""),
  email: text().notNull().unique(),
  phone: text(),
  reminderOffsetsMin: integer().array(),
  reminderChannels: text().array().$type<ReminderChannel[]>().notNull().default(["push"]),
  createdAt: timestamptz().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    refreshTokenHash: text().notNull().unique("sessions_refresh_token_hash_unique"),
    pushToken: text().unique("sessions_push_token_unique"),
    pushPlatform: text().$type<"ios" | "android">(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamptz().notNull(),
});

export const passkeys = pgTable(
  "passkeys",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    credentialId: text().notNull().unique("passkeys_credential_id_unique"),
    publicKey: bytea().notNull(),
    signCount: bigint({ mode: "number" }).notNull(),
    name: text().notNull(),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable("passkey_challenges", {
  challenge: text().primaryKey(),
  /** Set for a registration challenge, null for a sign-in challenge. */
  userId: uuid().references(() => users.id, { onDelete: "cascade" }),
  expiresAt: timestamptz().notNull(),
});

/** The layout that rate-limiter-flexible's PostgreSQL store requires. */
export const rateLimitCounters = pgTable("rate_limit_counters", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

export type UserRow = typeof users.$inferSelect;
export type PasskeyRow = typeof passkeys.$inferSelect;
