import { randomUUID } from "node:crypto";
import { agent, type Agent, type Test } from "supertest";
import type { SignInResult } from "@/shared/schemas/auth";
import type { Booking } from "@/shared/schemas/booking";
import type { CreateBookingInput } from "@/shared/schemas/booking-input";
import type { Business, CreateBusinessInput } from "@/shared/schemas/business";
import type { AutoBreakRule, DayShift } from "@/shared/schemas/hours";
import type { CreateServiceInput, Service } from "@/shared/schemas/service";
import { STAFF_COLOURS, type CreateStaffMemberInput, type StaffMember } from "@/shared/schemas/staff";
import type { Account, User } from "@/shared/schemas/user";
import { parseBerlinTime, TEST_TIME_ZONE } from "./test-time";

/** The fixtures use only HTTP, so API, screen and end-to-end tests share them. */
export interface ServerAddresses {
  url: string;
  toolsUrl: string;
}

export interface TestUser extends User {
  session: SignInResult;
  /** Sends requests with this user's token. */
  api: Agent;
}

export interface TestStaffMember extends TestUser {
  staffId: string;
}

export interface TestBusiness {
  server: ServerAddresses;
  business: Business;
  owner: TestStaffMember;
}

export interface TestSalon extends TestBusiness {
  service: Service;
}

/** Returns the body of a successful response. A failure throws with the API's error. */
export async function readBody<Body>(request: Test): Promise<Body> {
  const response = await request;
  if (!response.ok) throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  return response.body;
}

export function buildEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function buildAnonymousApi(server: ServerAddresses): Agent {
  return agent(server.url);
}

export async function createUser(
  server: ServerAddresses,
  { email = buildEmail(), name = "Mia Kranz", phone }: { email?: string; name?: string; phone?: string } = {},
): Promise<TestUser> {
  const session = await readBody<SignInResult>(agent(server.toolsUrl).post("/sessions").send({ email }));
  const api = agent(server.url).set("Authorization", `Bearer ${session.token}`);
  const user = await readBody<User>(api.patch("/me").send({ name, phone }));
  return { ...user, session, api };
}

export async function deleteAccount(user: TestUser): Promise<void> {
  await readBody(user.api.delete("/me"));
}

export function buildBusinessInput(overrides: Partial<CreateBusinessInput> = {}): CreateBusinessInput {
  return {
    name: "Willow Studio",
    category: "hair_salon",
    timeZone: TEST_TIME_ZONE,
    country: "DE",
    currency: "EUR",
    phone: "030 23125000",
    email: "hello@willow.example",
    slotStepMin: 15,
    leadTimeMin: 0,
    cancelCutoffMin: 120,
    ...overrides,
  };
}

/** Creates a business without services. Its owner, Ana Silva, works Monday to Friday, 09:00–17:00. */
export async function createBusiness(
  server: ServerAddresses,
  overrides?: Partial<CreateBusinessInput>,
): Promise<TestBusiness> {
  const user = await createUser(server, { name: "Ana Silva" });
  const business = await readBody<Business>(user.api.post("/businesses").send(buildBusinessInput(overrides)));
  const [membership] = (await readBody<Account>(user.api.get("/me"))).memberships;
  if (!membership) throw new Error(`owner has no membership of business ${business.id}`);
  return { server, business, owner: { ...user, staffId: membership.staffId } };
}

/** Creates "Cut": 30 minutes and a 10-minute buffer for 25.00, offered by the owner. */
export function createService(
  { business, owner }: TestBusiness,
  overrides?: Partial<CreateServiceInput>,
): Promise<Service> {
  const input = {
    name: "Cut",
    durationMin: 30,
    bufferMin: 10,
    priceMinor: 2500,
    staffIds: [owner.staffId],
    ...overrides,
  };
  return readBody(owner.api.post(`/businesses/${business.id}/services`).send(input));
}

/** Creates a business that can be booked: `createBusiness` with the default service of `createService`. */
export async function createSalon(
  server: ServerAddresses,
  overrides?: Partial<CreateBusinessInput>,
): Promise<TestSalon> {
  const testBusiness = await createBusiness(server, overrides);
  return { ...testBusiness, service: await createService(testBusiness) };
}

/** Makes `user` a staff member who has accepted the invite and offers the salon's service. Returns their staff id. */
export async function joinSalon(
  { business, owner, service }: TestSalon,
  user: TestUser,
  overrides?: Partial<CreateStaffMemberInput>,
): Promise<string> {
  const { name, email } = user;
  const input = { name, email, title: "Barber", colour: STAFF_COLOURS[1], serviceIds: [service.id], ...overrides };
  const { id } = await readBody<StaffMember>(owner.api.post(`/businesses/${business.id}/staff`).send(input));
  await readBody(user.api.post(`/staff/${id}/accept`));
  return id;
}

/** Creates a user, Ben Adler, who has joined the salon. */
export async function createEmployee(
  salon: TestSalon,
  overrides?: Partial<CreateStaffMemberInput>,
): Promise<TestStaffMember> {
  const user = await createUser(salon.server, { name: overrides?.name ?? "Ben Adler" });
  return { ...user, staffId: await joinSalon(salon, user, overrides) };
}

/** Builds a shift from ranges such as `09:00-12:00`. */
export function buildShift(range: string, breakRanges: string[] = []): DayShift {
  const parseRange = (text: string): { start: string; end: string } => ({
    start: text.slice(0, 5),
    end: text.slice(6),
  });
  return { ...parseRange(range), breaks: breakRanges.map(parseRange) };
}

/** Gives `staffMember` the same shift on all seven weekdays. */
export async function setDailyHours(
  staffMember: TestStaffMember,
  { shift, breaks, autoBreakRule }: { shift: string; breaks?: string[]; autoBreakRule?: AutoBreakRule },
): Promise<void> {
  const shifts = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ ...buildShift(shift, breaks), weekday }));
  await readBody(
    staffMember.api.put(`/staff/${staffMember.staffId}/hours`).send({ shifts, autoBreakRule: autoBreakRule ?? null }),
  );
}

/** Builds a request for the salon's service with its owner at a Berlin time such as `2027-03-09 09:00`. */
export function buildBookingInput(
  salon: TestSalon,
  berlinTime: string,
  overrides?: Partial<CreateBookingInput>,
): CreateBookingInput {
  return {
    serviceId: salon.service.id,
    staffId: salon.owner.staffId,
    startAt: parseBerlinTime(berlinTime),
    ...overrides,
  };
}

export function createClientBooking(
  salon: TestSalon,
  client: TestUser,
  berlinTime: string,
  overrides?: Partial<CreateBookingInput>,
): Promise<Booking> {
  return readBody(client.api.post("/bookings").send(buildBookingInput(salon, berlinTime, overrides)));
}

/** Books as the owner: a walk-in, unless `overrides` names a client. */
export function createStaffBooking(
  salon: TestSalon,
  berlinTime: string,
  overrides?: Partial<CreateBookingInput>,
): Promise<Booking> {
  return createClientBooking(salon, salon.owner, berlinTime, { source: "staff", ...overrides });
}
