import { users } from "@/drizzle/schema";
import { loadDatabaseUrl } from "./database";
import { seedDemoData } from "./demo/seed-demo-data";
import { startDevServer } from "./server";

/** The API process of `npm run dev`, which sets the ports and PUBLIC_URL. */
async function main(): Promise<void> {
  const { context } = await startDevServer({
    databaseUrl: loadDatabaseUrl(),
    clock: { getNow: () => new Date() },
    host: "0.0.0.0",
    port: Number(process.env.PORT),
    toolsPort: Number(process.env.TOOLS_PORT),
    config: {
      publicUrl: String(process.env.PUBLIC_URL),
      // WebAuthn requires HTTPS or localhost, so passkeys work in the preview and not at the LAN address.
      passkeyOrigin: `http://localhost:${process.env.PREVIEW_PORT}`,
    },
    onEmail: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
  });
  if ((await context.db.$count(users)) === 0) await seedDemoData(context);
  console.log("The API is ready.");
}

void main();
