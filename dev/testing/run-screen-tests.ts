import { spawn } from "node:child_process";
import { once } from "node:events";
import { startTestServer } from "./start-test-server";

/** Runs Jest, with this script's arguments, against one real server that all screen tests share. */
async function main(): Promise<void> {
  const server = await startTestServer();
  const jest = spawn(process.execPath, [require.resolve("jest/bin/jest"), ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { ...process.env, TEST_API_URL: server.url, TEST_TOOLS_URL: server.toolsUrl },
  });
  await once(jest, "exit");
  await server.stop();
  process.exitCode = jest.exitCode ?? 1;
}

void main();
