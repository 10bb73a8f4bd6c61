import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { DEV_CONFIG } from "@/dev/server";

const SOURCE_ARGUMENTS = ["--import", "tsx", "server/index.ts"];

export interface SpawnedServer {
  url: string;
  childProcess: ChildProcess;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Reads the port from the process's log. Its later output is discarded, so that the pipe never fills. */
function waitForPort(childProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    function readOutput(output: Buffer): void {
      const port = /"port":(\d+)/.exec(String(output))?.[1];
      if (!port) return;
      childProcess.stdout?.off("data", readOutput);
      resolve(port);
    }
    childProcess.stdout?.on("data", readOutput);
    childProcess.once("exit", (exitCode) => reject(new Error(`server exited with code ${exitCode} before listening`)));
  });
}

/** Runs the production entry point with the environment `variables`: by default from its TypeScript source. */
export async function spawnServer(
  variables: Record<string, string>,
  nodeArguments = SOURCE_ARGUMENTS,
): Promise<SpawnedServer> {
  const childProcess = spawn(process.execPath, nodeArguments, {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      AUTH_SECRET: DEV_CONFIG.authSecret,
      MAIL_FROM: DEV_CONFIG.mailFrom,
      PUBLIC_URL: DEV_CONFIG.publicUrl,
      PUSH_RELAY_URL: "",
      HOST: "127.0.0.1",
      PORT: "0",
      TRUST_PROXY: "0",
      RATE_LIMIT_PER_MIN: "10000000",
      ...variables,
    },
  });
  const exited = once(childProcess, "exit");
  return {
    url: `http://127.0.0.1:${await waitForPort(childProcess)}`,
    childProcess,
    async stop(signal) {
      childProcess.kill(signal);
      await exited;
      return childProcess.exitCode;
    },
  };
}
