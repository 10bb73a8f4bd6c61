import { eq } from "drizzle-orm";
import { staffMembers, users, type UserRow } from "@/drizzle/schema";
import { createBusiness } from "@/server/businesses/create-business";
import type { ServerContext } from "@/server/context";
import { getFirstRow } from "@/server/db/get-first-row";
import { replaceHours } from "@/server/hours/queries";
import { createService } from "@/server/services/create-service";
import { insertStaffMember } from "@/server/staff/insert-staff-member";
import type { Business } from "@/shared/schemas/business";
import type { Service } from "@/shared/schemas/service";
import { STAFF_COLOURS } from "@/shared/schemas/staff";
import type { DemoBusiness } from "./demo-businesses";

export interface CreatedDemoBusiness {
  business: Business;
  owner: UserRow;
  services: Service[];
}

/** The system time zone, so that the demo's working day matches the clock beside the preview. */
const COMMON_DETAILS = {
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  country: "US",
  currency: "USD",
  slotStepMin: 15,
  leadTimeMin: 30,
} as const;

export async function insertDemoUser(
  { db, clock }: ServerContext,
  { name, email, phone }: { name: string; email: string; phone?: string },
): Promise<UserRow> {
  return getFirstRow(await db.insert(users).values({ name, email, phone, createdAt: clock.getNow() }).returning());
}

export async function createDemoBusiness(context: ServerContext, demo: DemoBusiness): Promise<CreatedDemoBusiness> {
  const { db } = context;
  const owner = await insertDemoUser(context, demo.owner);
  const business = await createBusiness(context, owner, { ...COMMON_DETAILS, ...demo.details });
  const ownerRow = getFirstRow(
    await db.update(staffMembers).set({ title: demo.owner.title }).where(eq(staffMembers.userId, owner.id)).returning(),
  );

  const team = [{ ...demo.owner, id: ownerRow.id }];
  for (const employee of demo.employees) {
    const { name, email, title, isInvitePending } = employee;
    const { id } = await insertStaffMember(db, {
      name,
      email,
      title,
      businessId: business.id,
      userId: isInvitePending ? null : (await insertDemoUser(context, employee)).id,
      inviteStatus: isInvitePending ? "pending" : "accepted",
      colour: STAFF_COLOURS[team.length] ?? STAFF_COLOURS[0],
      role: "staff",
    });
    team.push({ ...employee, id });
  }
  for (const { id, hours } of team) await replaceHours(db, id, hours);

  const services: Service[] = [];
  for (const service of demo.services) {
    const staffIds = team.filter(({ serviceNames }) => serviceNames.includes(service.name)).map(({ id }) => id);
    services.push(await createService(context, owner, business.id, { ...service, staffIds }));
  }
  return { business, owner, services };
}
