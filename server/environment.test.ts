import { expect, it } from "vitest";
import { parseEnvironment } from "./environment";

const VALID_VARIABLES = {
  DATABASE_URL: "postgres://dayleaf@localhost/dayleaf",
  SMTP_URL: "smtp://localhost:2525",
  MAIL_FROM: "Dayleaf <hello@dayleaf.example>",
  PUBLIC_URL: "https://dayleaf.example/",
  AUTH_SECRET: "s".repeat(32),
  TRUST_PROXY: "0",
};

it("uses the defaults for empty optional variables", () => {
  expect(parseEnvironment({ ...VALID_VARIABLES, PORT: "", PUSH_RELAY_URL: "" })).toMatchObject({
    PORT: 3000,
    RATE_LIMIT_PER_MIN: 600,
  });
});

it("removes the trailing slash of PUBLIC_URL", () => {
  expect(parseEnvironment(VALID_VARIABLES).PUBLIC_URL).toBe("https://dayleaf.example");
});

it("splits ANDROID_CERT_FINGERPRINTS into uppercase fingerprints", () => {
  const variables = { ...VALID_VARIABLES, ANDROID_CERT_FINGERPRINTS: `${"ab:".repeat(31)}01, ${"CD:".repeat(31)}02` };

  expect(parseEnvironment(variables).ANDROID_CERT_FINGERPRINTS).toEqual([
    `${"AB:".repeat(31)}01`,
    `${"CD:".repeat(31)}02`,
  ]);
});

it.each([
  "postgres:///dayleaf?host=/var/run/postgresql",
  "postgres://dayleaf:secret@/dayleaf?host=/var/run/postgresql",
])("accepts the Unix socket URL %s", (url) => {
  expect(parseEnvironment({ ...VALID_VARIABLES, DATABASE_URL: url }).DATABASE_URL).toBe(url);
});

it.each(Object.keys(VALID_VARIABLES))("names %s when it is missing", (name) => {
  expect(() => parseEnvironment({ ...VALID_VARIABLES, [name]: undefined })).toThrow(`invalid environment: ${name} `);
});

it.each([
  ["AUTH_SECRET", "short", "AUTH_SECRET must have at least 32 characters"],
  ["APPLE_TEAM_ID", "app.dayleaf", "APPLE_TEAM_ID must have 10 uppercase letters or digits"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD", "ANDROID_CERT_FINGERPRINTS must be comma-separated SHA-256 fingerprints"],
  ["APP_STORE_URL", "id123456789", "APP_STORE_URL must be an http:// or https:// URL"],
  ["PLAY_STORE_URL", "app.dayleaf", "PLAY_STORE_URL must be an http:// or https:// URL"],
  ["TRUST_PROXY", "true", "TRUST_PROXY must be a non-negative integer"],
  ["DATABASE_URL", "mysql://localhost/dayleaf", "DATABASE_URL must be a postgres:// URL"],
  ["DATABASE_URL", "postgres://dayleaf:a/b#c@localhost/dayleaf", "DATABASE_URL must have its special characters"],
  ["SMTP_URL", "smtp:localhost", "SMTP_URL must be an smtp:// or smtps:// URL"],
  ["MAIL_FROM", "Dayleaf @", "MAIL_FROM must contain an email address"],
  ["PUBLIC_URL", "dayleaf.example", "PUBLIC_URL must be an http:// or https:// URL"],
  ["PUBLIC_URL", "https://dayleaf.example/app", "PUBLIC_URL must be an origin without a path"],
])("rejects %s=%s", (name, value, expectedMessage) => {
  expect(() => parseEnvironment({ ...VALID_VARIABLES, [name]: value })).toThrow(expectedMessage);
});
