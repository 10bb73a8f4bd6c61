import { readBody, type TestUser } from "./fixtures";

export async function deleteAccount(user: TestUser): Promise<void> {
  await readBody(user.api.delete("/me"));
}
