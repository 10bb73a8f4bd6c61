import { afterAll, beforeEach, inject } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./start-test-server";
import { TEST_NOW } from "./test-time";

/** Starts one server for the calling Vitest file and resets its clock and push gateway before each test. */
export async function setUpTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const server = await startTestServer({ ...options, templateUrl: inject("templateUrl") });
  beforeEach(() => {
    server.setNow(TEST_NOW);
    server.pushGateway.setFailing(false);
  });
  afterAll(() => server.stop());
  return server;
}
