import { z } from "zod";
import { DEFAULT_RATE_LIMITS } from "./http/rate-limits";

const httpUrlSchema = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" });
const countSchema = z.string("is required").regex(/^\d+$/, "must be a non-negative integer").transform(Number);
const databaseUrlSchema = z
  .string("is required")
  .regex(/^postgres(ql)?:\/\//, { error: "must be a postgres:// URL", abort: true })
  // `URL` rejects a user without a host, which is how a Unix socket is given: `postgres://user@/name?host=/run`.
  .refine((url) => URL.canParse(url.replace("@/", "@localhost/")), "must have its special characters percent-encoded");
const fingerprintListSchema = z
  .string()
  .transform((text) => text.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
  .refine(
    (fingerprints) => fingerprints.every((fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint)),
    "must be comma-separated SHA-256 fingerprints of the form AB:CD:…",
  );

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string("is required").regex(/\S@\S/, "must contain an email address"),
  PUBLIC_URL: httpUrlSchema
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === "/", "must be an origin without a path")
    .transform((url) => url.origin),
  AUTH_SECRET: z.string("is required").min(32, "must have at least 32 characters"),
  HOST: z.string().optional(),
  PORT: countSchema.pipe(z.number().max(65_535, "must be at most 65535")).default(3000),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  /** The iOS bundle identifier and the Android package name. */
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, "must be a reverse-DNS identifier")
    .default("app.dayleaf"),
  /** Without it, passkeys and links do not work in the iOS app. */
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must have 10 uppercase letters or digits")
    .optional(),
  /** Without it, passkeys and links do not work in the Android app. */
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.default([]),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  TRUST_PROXY: countSchema,
  RATE_LIMIT_PER_MIN: countSchema
    .pipe(z.number().min(1, "must be at least 1"))
    .default(DEFAULT_RATE_LIMITS.requestsPerMin),
});

type Environment = z.infer<typeof environmentSchema>;

/** Validates `variables`, treating an empty value as unset. The thrown error names each invalid variable. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
  throw new Error(`invalid environment: ${problems.join("; ")}`);
}
