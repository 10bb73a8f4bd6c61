import express from "express";
import { agent } from "supertest";
import { describe, expect, it } from "vitest";
import {
  buildAnonymousApi,
  createBusiness,
  createClientBooking,
  createSalon,
  createUser,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createLinkPagesRouter } from "./routes";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const server = await setUpTestServer();
const api = buildAnonymousApi(server);

function buildPagesApi(contextOverrides) {
  return agent(express().use(createLinkPagesRouter({ ...server.context, ...contextOverrides })));
}

describe("GET /b/:code", () => {
  it("shows the business, its code and its phone number without sign-in", async () => {
    const { bookingCode } = (await createBusiness(server)).business;

    const { text } = await api.get(`/b/${bookingCode}`).expect(200).expect("Content-Type", /html/);

    expect(text).toContain("<h1>Book with Willow Studio</h1>");
    expect(text).toContain(`<dd>${bookingCode}</dd>`);
    expect(text).toContain('href="tel:+493023125000">Or call +49 30 23125000</a>');
  });

  it("links to the business in the app", async () => {
    const { bookingCode } = (await createBusiness(server)).business;

    const { text } = await api.get(`/b/${bookingCode}`);

    expect(text).toContain(`<a href="dayleaf://b/${bookingCode}">Open in Dayleaf</a>`);
  });

  it("ignores the letter case of the code", async () => {
    const { business } = await createBusiness(server);

    await api.get(`/b/${business.bookingCode.toLowerCase()}`).expect(200);
  });

  it("escapes markup in the name and the address", async () => {
    const { business } = await createBusiness(server, { name: "<b>Cut & Co</b>", address: "<i>Main St</i>" });

    const { text } = await api.get(`/b/${business.bookingCode}`);

    expect(text).toContain("<h1>Book with &lt;b&gt;Cut &amp; Co&lt;/b&gt;</h1>");
    expect(text).not.toMatch(/<[bi]>/);
  });

  it.each(["ZZZ999", "short", "%00"])("answers the code %s with a 404 page", async (code) => {
    await api.get(`/b/${code}`).expect(404, /We can’t find that business/);
  });
});

describe("GET /appointments/:id", () => {
  it("links to the appointment in the app", async () => {
    const { text } = await api.get(`/appointments/${UNKNOWN_ID}`).expect(200);

    expect(text).toContain(`<a href="dayleaf://appointments/${UNKNOWN_ID}">Open in Dayleaf</a>`);
  });

  it("is the same page whether or not the booking exists", async () => {
    const booking = await createClientBooking(await createSalon(server), await createUser(server), "2027-03-09 09:00");

    const existingPage = await api.get(`/appointments/${booking.id}`);
    const unknownPage = await api.get(`/appointments/${UNKNOWN_ID}`);

    expect(existingPage.text.replace(booking.id, UNKNOWN_ID)).toBe(unknownPage.text);
  });

  it("answers a truncated id with a 404 page", async () => {
    await api.get("/appointments/00000000-0000").expect(404, /This link is incomplete/);
  });
});

it("links an invite into the app", async () => {
  await api.get("/invite").expect(200, /<a href="dayleaf:\/\/invite">Open in Dayleaf<\/a>/);
});

it.each([
  [{}, ["Open in Dayleaf"]],
  [{ playStoreUrl: "https://play.example/dayleaf" }, ["Google Play", "Open in Dayleaf"]],
  [
    { appStoreUrl: "https://apps.example/dayleaf", playStoreUrl: "https://play.example/dayleaf" },
    ["App Store", "Google Play", "Open in Dayleaf"],
  ],
])("with the store settings %j shows the links %j", async (storeUrls, expectedLabels) => {
  const { text } = await buildPagesApi({ config: { ...server.context.config, ...storeUrls } }).get("/invite");

  expect(text.match(/[^>]+(?=<\/a>)/g)).toEqual(expectedLabels);
});

it("links to the configured store listing", async () => {
  const config = { ...server.context.config, appStoreUrl: "https://apps.example/dayleaf" };

  const { text } = await buildPagesApi({ config }).get("/invite");

  expect(text).toContain('<a href="https://apps.example/dayleaf">App Store</a>');
});

it("serves the favicon without sign-in", async () => {
  await api.get("/favicon.ico").expect(200).expect("Content-Type", "image/png");
});

it("answers with a 429 page once an address exceeds the rate limit", async () => {
  const limitedApi = buildPagesApi({ rateLimits: { ...server.context.rateLimits, requestsPerMin: 1 } });
  await limitedApi.get("/invite").expect(200);

  await limitedApi
    .get("/b/ZZZ999")
    .expect("Retry-After", /^\d+$/)
    .expect(429, /Try again in a minute/);
});
