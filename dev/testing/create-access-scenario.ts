import type { Agent } from "supertest";
import type { Booking } from "@/shared/schemas/booking";
import {
  buildAnonymousApi,
  createClientBooking,
  createEmployee,
  createSalon,
  createUser,
  type TestSalon,
  type TestStaffMember,
} from "./fixtures";
import { removeStaffMember } from "./staff-fixtures";
import type { TestServer } from "./start-test-server";

export type Caller =
  | "no token"
  | "another client"
  | "the booking's client"
  | "a colleague"
  | "the assigned staff member"
  | "a removed staff member"
  | "the owner"
  | "another business's owner";

export interface AccessScenario {
  salon: TestSalon;
  assignedStaffMember: TestStaffMember;
  /** A client's booking with `assignedStaffMember` on 2027-03-09 at 10:00. */
  booking: Booking;
  /** Sends requests as the caller under test. */
  api: Agent;
}

/** Creates a salon with one booking, and the caller that one row of an access table tests. */
export async function createAccessScenario(server: TestServer, caller: Caller): Promise<AccessScenario> {
  const salon = await createSalon(server);
  const assignedStaffMember = await createEmployee(salon);
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, "2027-03-09 10:00", {
    staffId: assignedStaffMember.staffId,
  });

  const callerFactories: Record<Caller, () => Promise<{ api: Agent }>> = {
    "no token": async () => ({ api: buildAnonymousApi(server) }),
    "another client": async () => {
      const otherClient = await createUser(server, { name: "Tom Reyes" });
      await createClientBooking(salon, otherClient, "2027-03-10 10:00");
      return otherClient;
    },
    "the booking's client": async () => client,
    "a colleague": () => createEmployee(salon, { name: "Cleo Varga" }),
    "the assigned staff member": async () => assignedStaffMember,
    "a removed staff member": async () => {
      const employee = await createEmployee(salon, { name: "Dev Patel" });
      await removeStaffMember(salon, employee.staffId);
      return employee;
    },
    "the owner": async () => salon.owner,
    "another business's owner": async () => (await createSalon(server)).owner,
  };
  const { api } = await callerFactories[caller]();
  return { salon, assignedStaffMember, booking, api };
}
