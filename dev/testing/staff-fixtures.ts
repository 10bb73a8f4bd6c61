import { STAFF_COLOURS, type CreateStaffMemberInput, type StaffMember } from "@/shared/schemas/staff";
import { readBody, type TestBusiness } from "./fixtures";

export function buildStaffInput(overrides?: Partial<CreateStaffMemberInput>): CreateStaffMemberInput {
  return { name: "Dev Patel", title: "Colourist", colour: STAFF_COLOURS[3], ...overrides };
}

/** Creates a staff member, Dev Patel, who has no account. With `email`, he has a pending invite. */
export function createStaffMember(
  { business, owner }: TestBusiness,
  overrides?: Partial<CreateStaffMemberInput>,
): Promise<StaffMember> {
  return readBody(owner.api.post(`/businesses/${business.id}/staff`).send(buildStaffInput(overrides)));
}

export async function listStaffMembers({ business, owner }: TestBusiness): Promise<StaffMember[]> {
  return (await readBody<{ items: StaffMember[] }>(owner.api.get(`/businesses/${business.id}/staff`))).items;
}

export async function removeStaffMember({ owner }: TestBusiness, staffId: string): Promise<void> {
  await readBody(owner.api.delete(`/staff/${staffId}`));
}
