import type { TestProject } from "vitest/node";
import { createTemporaryDatabase } from "@/dev/database";
import { runMigrations } from "@/server/db/run-migrations";

declare module "vitest" {
  interface ProvidedContext {
    templateUrl: string;
  }
}

/** Migrates one template database that every test file copies. Returns the teardown function. */
export default async function setUpTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  await runMigrations(template.url);
  project.provide("templateUrl", template.url);
  return template.drop;
}
