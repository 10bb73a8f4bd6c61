import { assert, asyncProperty, constantFrom, jsonValue, oneof, string } from "fast-check";
import { expect, it } from "vitest";
import { createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { buildSampleRequests } from "@/dev/testing/sample-requests";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createApp } from "./create-app";

const RUNS_PER_FIELD = 6;

const server = await setUpTestServer();

const malformedValueArbitrary = oneof(
  constantFrom(undefined, null, true, [], {}, [[]], [null], { length: 1e9 }),
  constantFrom(-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308),
  constantFrom("", " ", "\0", "a\0b", "\ud800", "%", "\\", "'", "__proto__", "x".repeat(5000)),
  constantFrom("2027-02-30", "0000-01-01", "9999-12-31", "2000-01-01", "2099-12-31", "24:00", "25:61"),
  constantFrom("2027-03-09T25:00:00Z", "2000-01-01T00:00:00+23:59", "2099-12-31T23:59:59.999999Z"),
  string({ unit: "binary" }),
  jsonValue({ maxDepth: 2 }),
);

async function createScenario() {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-09 10:00", { client: { name: "Mia Kranz" } });
  return { api: salon.owner.api, samples: buildSampleRequests(booking) };
}

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
}

/** Lists the key path of every nested value. */
function listPaths(value) {
  if (typeof value !== "object") return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

function replaceValue(target, [key, ...otherKeys], value) {
  return key === undefined
    ? value
    : Object.assign(structuredClone(target), { [key]: replaceValue(target[key], otherKeys, value) });
}

function toUrlText(value) {
  return typeof value === "string" ? value.toWellFormed() : String(JSON.stringify(value));
}

function sendRequest(api, route, { params, query = {}, body }) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(toUrlText(params[name])));
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) => [values].flat().map((value) => [name, toUrlText(value)])),
  );
  return api[method.toLowerCase()](`${path}?${search}`).type("json").send(JSON.stringify(body));
}

const { samples } = await createScenario();

it("has a sample request for every route", () => {
  expect(Object.keys(samples).sort()).toEqual(listRoutes(createApp(server.context, []).router).sort());
});

it.each(Object.keys(samples).filter((route) => listPaths(samples[route]).length > 0))(
  "%s answers malformed values without a server error",
  async (route) => {
    const paths = listPaths(samples[route]).filter((path) => path.length > 1 || path[0] === "body");
    let scenario = await createScenario();

    await assert(
      asyncProperty(constantFrom(...paths), malformedValueArbitrary, async (path, value) => {
        const response = await sendRequest(scenario.api, route, replaceValue(scenario.samples[route], path, value));

        expect(response.status).toBeLessThan(500);
        // An accepted write can take the slot or the version, which would stop later requests early.
        if (response.ok && !route.startsWith("GET")) scenario = await createScenario();
      }),
      { seed: 6, numRuns: paths.length * RUNS_PER_FIELD, endOnFailure: true },
    );
  },
);
