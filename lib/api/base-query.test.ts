import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { AxiosError } from "axios";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { clockSlice, selectClockOffsetMs } from "@/lib/store/clock-slice";
import { connectionSlice, selectIsOnline, setInBackground } from "@/lib/store/connection-slice";
import { sessionSlice } from "@/lib/store/session-slice";
import { sendAuthorizedRequest } from "./base-query";

const RESPONSE = { status: 200, data: "ok", headers: { date: "Mon, 08 Mar 2027 09:05:00 GMT" } };

beforeEach(() => vi.useFakeTimers({ now: Date.parse("2027-03-08T09:00:00Z") }));
afterEach(() => vi.useRealTimers());

/** Starts a request whose first attempt stays pending until the test settles it. Later attempts succeed. */
function startRequest(type: "query" | "mutation") {
  const store = configureStore({ reducer: combineSlices(clockSlice, connectionSlice, sessionSlice) });
  let firstAttempt;
  const request = vi
    .fn(async () => RESPONSE)
    .mockReturnValueOnce(new Promise((resolve, reject) => (firstAttempt = { resolve, reject })));
  const result = sendAuthorizedRequest({ url: "/me" }, { ...store, type, extra: { httpClient: { request } } });
  return {
    store,
    resolveRequest() {
      firstAttempt.resolve(RESPONSE);
      return result;
    },
    rejectRequest() {
      firstAttempt.reject(new AxiosError("Network Error"));
      return result;
    },
  };
}

function suspendAndResume(store) {
  store.dispatch(setInBackground(true));
  store.dispatch(setInBackground(false));
}

it("goes offline when a request gets no response in the foreground", async () => {
  const { store, rejectRequest } = startRequest("query");

  await rejectRequest();

  expect(selectIsOnline(store.getState())).toBe(false);
});

it("stays online when a request fails in the background", async () => {
  const { store, rejectRequest } = startRequest("query");
  store.dispatch(setInBackground(true));

  await rejectRequest();

  expect(selectIsOnline(store.getState())).toBe(true);
});

it("repeats a query that fails after the app was suspended", async () => {
  const { store, rejectRequest } = startRequest("query");
  suspendAndResume(store);

  expect(await rejectRequest()).toEqual({ data: "ok" });
});

it("does not repeat a mutation that fails after the app was suspended", async () => {
  const { store, rejectRequest } = startRequest("mutation");
  suspendAndResume(store);

  expect(await rejectRequest()).toEqual({ error: { code: "network_error", details: {} } });
});

it("sets the clock offset from the Date header", async () => {
  const { store, resolveRequest } = startRequest("query");

  await resolveRequest();

  expect(selectClockOffsetMs(store.getState())).toBe(5 * 60_000);
});

it("ignores the Date header of a response that is delivered hours later", async () => {
  const { store, resolveRequest } = startRequest("query");
  vi.setSystemTime("2027-03-08T12:00:00Z");

  await resolveRequest();

  expect(selectClockOffsetMs(store.getState())).toBe(0);
});
