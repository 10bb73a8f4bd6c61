import { once } from "node:events";
import { createServer } from "node:http";
import { describe, expect, it, onTestFinished } from "vitest";
import { buildAnonymousApi, createUser, readBody } from "@/dev/testing/fixtures";
import { openLiveSocket, openUserSocket } from "@/dev/testing/live-socket";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createLiveUpdates } from "./create-live-updates";
import { DEFAULT_SOCKET_LIMITS } from "./limits";

const server = await setUpTestServer();

/** Serves only the WebSocket, on the test server's database, and returns its URL. */
async function startSocketServer({ requestsPerMin = 100, trustedProxyCount = 0, ...limits }) {
  const { context } = server;
  const httpServer = createServer();
  const liveUpdates = createLiveUpdates(
    {
      ...context,
      config: { ...context.config, trustedProxyCount },
      rateLimits: { ...context.rateLimits, requestsPerMin },
    },
    httpServer,
    { ...DEFAULT_SOCKET_LIMITS, ...limits },
  );
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(async () => {
    await liveUpdates.stop();
    httpServer.close();
  });
  return `http://127.0.0.1:${httpServer.address().port}`;
}

describe("authentication", () => {
  it("answers a valid token with ready", async () => {
    const user = await createUser(server);
    const { socket, readMessage } = await openLiveSocket(server.url);

    socket.send(JSON.stringify({ token: user.session.token }));

    expect(await readMessage()).toEqual({ type: "ready" });
  });

  it.each(["not JSON", "null", "{}", '{"token":5}', '{"token":"invalid"}'])("closes after %s", async (message) => {
    const { socket, closeCode } = await openLiveSocket(server.url);

    socket.send(message);

    expect(await closeCode).toBe(4401);
  });

  it("refuses an expired token", async () => {
    const { refreshToken } = (await createUser(server)).session;
    const { token } = await readBody(buildAnonymousApi(server).post("/auth/refresh").send({ refreshToken }));
    server.setNow("2027-03-08T10:21:00Z");
    const { socket, closeCode } = await openLiveSocket(server.url);

    socket.send(JSON.stringify({ token }));

    expect(await closeCode).toBe(4401);
  });

  it("refuses the token of a session that has ended", async () => {
    const user = await createUser(server);
    await user.api.post("/auth/logout");

    const { closeCode } = await openUserSocket(server.url, user);

    expect(await closeCode).toBe(4401);
  });

  it("closes a socket that sends no token in time", async () => {
    const url = await startSocketServer({ authenticationTimeoutMs: 10 });

    const { closeCode } = await openLiveSocket(url);

    expect(await closeCode).toBe(4408);
  });
});

describe("limits", () => {
  it("closes after a message over 2048 bytes", async () => {
    const { socket, closeCode } = await openLiveSocket(server.url);

    socket.send("x".repeat(2049));

    expect(await closeCode).toBe(1009);
  });

  it("closes after a second message", async () => {
    const { socket, closeCode } = await openUserSocket(server.url, await createUser(server));

    socket.send("{}");

    expect(await closeCode).toBe(1008);
  });

  it("refuses a socket beyond the user's limit", async () => {
    const url = await startSocketServer({ maxSocketsPerUser: 1 });
    const user = await createUser(server);
    await openUserSocket(url, user);

    const { closeCode } = await openUserSocket(url, user);

    expect(await closeCode).toBe(4429);
  });

  it("refuses connection attempts beyond the address's rate limit", async () => {
    const url = await startSocketServer({ requestsPerMin: 1 });
    await openLiveSocket(url);

    await expect(openLiveSocket(url)).rejects.toThrow("429");
  });

  it("counts the addresses behind a trusted proxy separately", async () => {
    const url = await startSocketServer({ requestsPerMin: 1, trustedProxyCount: 1 });
    await openLiveSocket(url, { headers: { "X-Forwarded-For": "192.0.2.1" } });

    const { socket } = await openLiveSocket(url, { headers: { "X-Forwarded-For": "192.0.2.1, 192.0.2.2" } });

    expect(socket.readyState).toBe(socket.OPEN);
  });

  it("ignores X-Forwarded-For without a trusted proxy", async () => {
    const url = await startSocketServer({ requestsPerMin: 1 });
    await openLiveSocket(url);

    await expect(openLiveSocket(url, { headers: { "X-Forwarded-For": "192.0.2.1" } })).rejects.toThrow("429");
  });

  it("refuses an upgrade on another path", async () => {
    await expect(openLiveSocket(`${server.url}/other`)).rejects.toThrow("400");
  });
});

describe("heartbeat", () => {
  it("sends a message that the app can see", async () => {
    const url = await startSocketServer({ heartbeatIntervalMs: 50 });

    const { readMessage } = await openUserSocket(url, await createUser(server));

    expect(await readMessage()).toEqual({ type: "heartbeat" });
  });

  it("drops a socket that does not answer pings", async () => {
    const url = await startSocketServer({ heartbeatIntervalMs: 10 });

    const { closeCode } = await openUserSocket(url, await createUser(server), { autoPong: false });

    expect(await closeCode).toBe(1006);
  });
});
