import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/dayleaf_dev`;
const URL_ADVICE = "Set DATABASE_URL in the environment or in .env, as in .env.example";
const MISSING_DATABASE_CODE = "3D000";
const INSUFFICIENT_PRIVILEGE_CODE = "42501";

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function loadDatabaseUrl(): string {
  if (existsSync(".env")) process.loadEnvFile(".env");
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:/.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a postgres:// URL. ${URL_ADVICE}.`);
  }
  return databaseUrl;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Builds one message with the address, the cause and the remedy. */
function describeFailure(databaseUrl: string, error: NodeJS.ErrnoException): Error {
  const address = new URL(databaseUrl);
  address.password = "";
  const cause = error.message || error.code;
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return new Error(
      `PostgreSQL at ${address} denied CREATE DATABASE (${cause}). ${URL_ADVICE}, to a role with CREATEDB.`,
    );
  }
  if (error.code?.startsWith("E") || /timeout|terminated/i.test(error.message)) {
    return new Error(`PostgreSQL at ${address} is unreachable (${cause}). ${URL_ADVICE}, to a running server.`);
  }
  return new Error(
    `PostgreSQL at ${address} refused the login (${cause}). ${URL_ADVICE}, with a valid user and password.`,
  );
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the server's `postgres` database. */
async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  await runStatement(replaceDatabaseName(databaseUrl, "postgres"), statement).catch((error: NodeJS.ErrnoException) => {
    throw describeFailure(databaseUrl, error);
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, "select 1").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== MISSING_DATABASE_CODE) throw describeFailure(databaseUrl, error);
    return runAdminStatement(databaseUrl, `create database ${escapeIdentifier(getDatabaseName(databaseUrl))}`);
  });
}

/** Creates a database on the server at DATABASE_URL: empty, or a copy of the one at `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<TemporaryDatabase> {
  const serverUrl = loadDatabaseUrl();
  const name = `dayleaf_tmp_${randomBytes(8).toString("hex")}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : "template0";
  await runAdminStatement(serverUrl, `create database ${name} template ${escapeIdentifier(templateName)}`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runStatement(replaceDatabaseName(serverUrl, "postgres"), `drop database ${name} with (force)`),
  };
}
