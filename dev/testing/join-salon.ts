import { STAFF_COLOURS, type StaffMember } from "@/shared/schemas/staff";
import { readBody, type TestSalon, type TestUser } from "./fixtures";

/** Makes an existing user a staff member who offers the salon's service beside its owner. Returns their staff id. */
export async function joinSalon({ business, owner, service }: TestSalon, user: TestUser): Promise<string> {
  const input = { name: user.name, email: user.email, title: "Stylist", colour: STAFF_COLOURS[1] };
  const { id } = await readBody<StaffMember>(owner.api.post(`/businesses/${business.id}/staff`).send(input));
  await readBody(user.api.post(`/staff/${id}/accept`));
  await readBody(owner.api.patch(`/services/${service.id}`).send({ staffIds: [owner.staffId, id] }));
  return id;
}
