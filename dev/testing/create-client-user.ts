import { createUser, readBody, type TestBusiness, type TestUser } from "./fixtures";

/** Creates a user, Mia Kranz, who has saved the business. */
export async function createClientUser({ server, business }: TestBusiness): Promise<TestUser> {
  const user = await createUser(server);
  await readBody(user.api.put(`/me/businesses/${business.id}`));
  return user;
}
