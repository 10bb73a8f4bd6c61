import { networkInterfaces } from "node:os";
import { concurrently } from "concurrently";
import { createDatabaseIfMissing, loadDatabaseUrl } from "./database";
import { DEMO_LOGINS } from "./demo/demo-logins";
import { findFreePort } from "./find-free-port";

/** Returns the address at which a phone on the same network reaches the development server. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost";
}

async function main(): Promise<void> {
  await createDatabaseIfMissing(loadDatabaseUrl());

  const [apiPort, toolsPort, metroPort, previewPort] = await Promise.all([3000, 3001, 8081, 8082].map(findFreePort));
  const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress();
  const phoneApiUrl = `http://${lanAddress}:${apiPort}`;
  const toolsUrl = `http://127.0.0.1:${toolsPort}`;
  const expoVariables = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" };

  console.log(`
Dayleaf is starting. Ctrl-C stops it.

  Preview    http://localhost:${previewPort}
  API        http://localhost:${apiPort} (from a phone: ${phoneApiUrl})
  Metro      http://${lanAddress}:${metroPort} (for a development build)
  Mailbox    beside the preview, or as JSON at ${toolsUrl}/emails

Test logins. Each sign-in code is printed here.

${Object.values(DEMO_LOGINS)
  .map(({ role, email }) => `  ${role.padEnd(14)} ${email}`)
  .join("\n")}
`);

  const { result } = concurrently(
    [
      {
        name: "api",
        command: "tsx watch --clear-screen=false dev/serve.ts",
        env: { PORT: apiPort, TOOLS_PORT: toolsPort, PREVIEW_PORT: previewPort, PUBLIC_URL: phoneApiUrl },
      },
      {
        name: "metro",
        command: `expo start --dev-client --port ${metroPort}`,
        env: { ...expoVariables, EXPO_PUBLIC_API_URL: phoneApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      },
      {
        name: "preview",
        command: `expo start dev/preview --localhost --port ${previewPort}`,
        env: { ...expoVariables, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`, EXPO_PUBLIC_TOOLS_URL: toolsUrl },
      },
    ],
    { prefix: "name", killOthersOn: ["success", "failure"] },
  );
  await result.catch(() => {
    throw new Error("Dayleaf stopped because one of its processes exited. Its output is above.");
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
