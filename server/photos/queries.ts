import { eq } from "drizzle-orm";
import { photos } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import { NotFoundError } from "@/server/http/errors";

/** Returns the id of the stored photo. */
export async function insertPhoto(db: Database, content: Buffer): Promise<string> {
  return getFirstRow(await db.insert(photos).values({ content }).returning({ id: photos.id })).id;
}

export async function getPhotoContent(db: Database, photoId: string): Promise<Buffer> {
  const [photo] = await db.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) throw new NotFoundError("photo", photoId);
  return photo.content;
}

/** A foreign key clears the `photoId` that refers to the photo. */
export async function deletePhoto(db: Database, photoId: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, photoId));
}
