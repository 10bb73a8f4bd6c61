import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express, { json } from "express";
import { describe, expect, it, onTestFinished } from "vitest";
import { buildAnonymousApi, createClientBooking, createSalon, createUser, readBody } from "@/dev/testing/fixtures";
import { registerDevice } from "@/dev/testing/jobs";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import type { PushData } from "@/shared/schemas/push";
import { PushUnavailableError } from "./push-gateway";
import { listPushTokens } from "./push-tokens";
import { createRelayPushGateway } from "./relay-push-gateway";

const server = await setUpTestServer();
const { db, pools } = server.context;

const DATA: PushData = {
  audience: "team",
  type: "created",
  businessId: "11111111-1111-4111-8111-111111111111",
  bookingId: "22222222-2222-4222-8222-222222222222",
  isOwnChange: false,
  isMinorChange: false,
};

interface RelayResponse {
  status?: number;
  counts?: number;
  error?: string;
  /** Replaces the whole response body. */
  body?: object;
}

/** Starts an HTTP server that answers as gorush does in its synchronous mode, and a gateway that posts to it. */
async function startRelay(selectResponse: (token: string) => RelayResponse = () => ({})) {
  const notifications: unknown[] = [];
  const app = express().post("/api/push", json(), (request, response) => {
    notifications.push(...request.body.notifications);
    const { status = 200, counts = 1, error, body } = selectResponse(request.body.notifications[0].tokens[0]);
    const logs = error ? [{ type: "failed-push", platform: "ios", token: "********", message: "Cut", error }] : [];
    response.status(status).json(body ?? { success: "ok", counts, logs });
  });
  const relay = app.listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => void relay.close());

  const relayUrl = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const gateway = createRelayPushGateway(pools.general, { relayUrl, appId: "app.dayleaf" });
  const sendPush = (user: { id: string }, overrides?: Partial<PushData>) =>
    gateway.send(user.id, "New booking", "Cut", { ...DATA, ...overrides });
  return { notifications, sendPush };
}

async function createUserWithDevice(platform = "ios") {
  const user = await createUser(server);
  return { user, token: await registerDevice(user, platform) };
}

async function listTokenValues(user: { id: string }) {
  return (await listPushTokens(db, user.id)).map(({ value }) => value);
}

describe("the request to the relay", () => {
  it("has the topic, a sound and the data under `body` for iOS", async () => {
    const { user, token } = await createUserWithDevice("ios");
    const { notifications, sendPush } = await startRelay();

    await sendPush(user);

    expect(notifications).toEqual([
      {
        tokens: [token],
        platform: 1,
        topic: "app.dayleaf",
        push_type: "alert",
        priority: "high",
        title: "New booking",
        message: "Cut",
        sound: "default",
        badge: 0,
        "thread-id": DATA.businessId,
        data: { body: DATA },
      },
    ]);
  });

  it("has the channel, no topic and the data as a JSON string for Android", async () => {
    const { user, token } = await createUserWithDevice("android");
    const { notifications, sendPush } = await startRelay();

    await sendPush(user);

    expect(notifications).toEqual([
      {
        tokens: [token],
        platform: 2,
        title: "New booking",
        message: "Cut",
        android: { priority: "high", notification: { channel_id: "bookings", sound: "default" } },
        data: { body: JSON.stringify(DATA) },
      },
    ]);
  });

  it("sets the badge to the number of unread inbox items", async () => {
    const salon = await createSalon(server);
    await registerDevice(salon.owner);
    await createClientBooking(salon, await createUser(server), "2027-03-09 15:00");
    const { notifications, sendPush } = await startRelay();

    await sendPush(salon.owner);

    expect(notifications).toMatchObject([{ badge: 1 }]);
  });

  it.each(["ios", "android"])("has no text for the user's own change on %s", async (platform) => {
    const { user, token } = await createUserWithDevice(platform);
    const { notifications, sendPush } = await startRelay();

    await sendPush(user, { isOwnChange: true });

    expect(notifications).toMatchObject([{ tokens: [token] }]);
    expect(JSON.stringify(notifications)).not.toMatch(/"(title|message|sound)"/);
  });

  it.each(["ios", "android"])("has no sound for a minor change on %s", async (platform) => {
    const { user } = await createUserWithDevice(platform);
    const { notifications, sendPush } = await startRelay();

    await sendPush(user, { isMinorChange: true });

    expect(notifications).toMatchObject([{ title: "New booking" }]);
    expect(JSON.stringify(notifications)).not.toContain("sound");
  });
});

describe("send", () => {
  it("rejects without a relay URL", async () => {
    const { user } = await createUserWithDevice();
    const gateway = createRelayPushGateway(pools.general, { appId: "app.dayleaf" });

    await expect(gateway.send(user.id, "New booking", "Cut", DATA)).rejects.toThrow(PushUnavailableError);
  });

  it("rejects for a user without a device", async () => {
    const { sendPush } = await startRelay();

    await expect(sendPush(await createUser(server))).rejects.toThrow(PushUnavailableError);
  });

  it.each([
    { response: { status: 500 }, message: "status code 500" },
    { response: { error: "TooManyRequests" }, message: "TooManyRequests" },
    { response: { counts: 0 }, message: "PlatformDisabled" },
  ])("rejects and keeps the token if the relay answers $response", async ({ response, message }) => {
    const { user, token } = await createUserWithDevice();
    const { sendPush } = await startRelay(() => response);

    await expect(sendPush(user)).rejects.toThrow(message);

    expect(await listTokenValues(user)).toEqual([token]);
  });

  it.each(["Unregistered", "Requested entity was not found."])("deletes a token reported as %s", async (error) => {
    const { user } = await createUserWithDevice();
    const { sendPush } = await startRelay(() => ({ error }));

    await expect(sendPush(user)).rejects.toThrow(error);

    expect(await listTokenValues(user)).toEqual([]);
  });

  it("resolves if the relay reports neither counts nor logs", async () => {
    const { user } = await createUserWithDevice();
    const { sendPush } = await startRelay(() => ({ body: { success: "ok" } }));

    await expect(sendPush(user)).resolves.toBeUndefined();
  });

  it("resolves if one of two devices accepts the push", async () => {
    const { user, token: expiredToken } = await createUserWithDevice();
    const validToken = await registerDevice(await createUser(server, { email: user.email }));
    const { sendPush } = await startRelay((token) => (token === expiredToken ? { error: "Unregistered" } : {}));

    await sendPush(user);

    expect(await listTokenValues(user)).toEqual([validToken]);
  });
});

describe("PUT /me/device", () => {
  it("returns 401 without a session", async () => {
    const response = await buildAnonymousApi(server).put("/me/device").send({ platform: "ios", pushToken: "token" });

    expect(response.status).toBe(401);
  });

  it.each([
    { problem: "an unknown platform", platform: "web", pushToken: "token" },
    { problem: "an empty token", platform: "ios", pushToken: "" },
    { problem: "a NUL character", platform: "ios", pushToken: "to\0ken" },
    { problem: "an oversized token", platform: "ios", pushToken: "a".repeat(1025) },
  ])("returns 400 for $problem", async ({ platform, pushToken }) => {
    const user = await createUser(server);

    const response = await user.api.put("/me/device").send({ platform, pushToken });

    expect(response.status).toBe(400);
  });

  it("moves a token to the account that registers it last", async () => {
    const { user: firstUser, token } = await createUserWithDevice();
    const secondUser = await createUser(server);

    await readBody(secondUser.api.put("/me/device").send({ platform: "ios", pushToken: token }));

    expect([await listTokenValues(firstUser), await listTokenValues(secondUser)]).toEqual([[], [token]]);
  });

  it("stores a token once if several sessions register it at the same time", async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => createUser(server)));
    const device = { platform: "ios", pushToken: "shared-token" };

    await Promise.all(users.map((user) => readBody(user.api.put("/me/device").send(device))));

    expect((await Promise.all(users.map(listTokenValues))).flat()).toEqual(["shared-token"]);
  });

  it("stores the token only until its session signs out", async () => {
    const { user } = await createUserWithDevice();

    await readBody(user.api.post("/auth/logout"));

    expect(await listTokenValues(user)).toEqual([]);
  });
});
