import sharp from "sharp";
import { describe, expect, it } from "vitest";
import {
  buildAnonymousApi,
  createBusiness,
  createEmployee,
  createSalon,
  readBody,
  type TestStaffMember,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";

const server = await setUpTestServer();

const MAX_UPLOAD_BYTE_COUNT = 15 * 1024 * 1024;

function buildImage(width = 40, height = 40, background = "white") {
  return sharp({ create: { width, height, channels: 3, background } });
}

function uploadPhoto({ api, staffId }: TestStaffMember, content: Buffer) {
  return api.put(`/staff/${staffId}/photo`).type("application/octet-stream").send(content);
}

async function createPhoto(staffMember: TestStaffMember, image = buildImage().jpeg()): Promise<string> {
  const { photoId } = await readBody<{ photoId: string }>(uploadPhoto(staffMember, await image.toBuffer()));
  return photoId;
}

function getPhoto(photoId: string) {
  return buildAnonymousApi(server).get(`/photos/${photoId}`);
}

describe("PUT /staff/:id/photo", () => {
  it.each(["jpeg", "png", "webp", "gif"] as const)("stores a %s image as a square JPEG", async (format) => {
    const { owner } = await createBusiness(server);

    const photoId = await createPhoto(owner, buildImage(900, 600).toFormat(format));

    const { body } = await getPhoto(photoId);
    expect(await sharp(body).metadata()).toMatchObject({ format: "jpeg", width: 512, height: 512 });
  });

  it("applies the EXIF orientation", async () => {
    const { owner } = await createBusiness(server);
    const blackTopHalf = { input: await buildImage(40, 20, "black").png().toBuffer(), top: 0, left: 0 };
    const rotatedBy180Degrees = buildImage().composite([blackTopHalf]).withMetadata({ orientation: 3 }).jpeg();

    const photoId = await createPhoto(owner, rotatedBy180Degrees);

    const pixels = await sharp((await getPhoto(photoId)).body)
      .threshold()
      .raw()
      .toBuffer();
    expect({ top: pixels.at(0), bottom: pixels.at(-1) }).toEqual({ top: 255, bottom: 0 });
  });

  it("strips the location and other metadata", async () => {
    const { owner } = await createBusiness(server);
    const exif = { IFD0: { Artist: "Ana" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 0/1" } };

    const photoId = await createPhoto(owner, buildImage().withExif(exif).jpeg());

    expect(await sharp((await getPhoto(photoId)).body).metadata()).not.toHaveProperty("exif");
  });

  it.each([
    ["an empty body", ""],
    ["a PDF", "%PDF-1.7"],
    ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["a HEIC photo", "\0\0\0\x18ftypheic"],
  ])("names the supported formats when it receives %s", async (_description, content) => {
    const { owner } = await createBusiness(server);

    const response = await uploadPhoto(owner, Buffer.from(content));

    expect(response.body.error.details.fields).toEqual({
      photo: "That file isn’t a photo we can use. Choose a JPEG, PNG, WebP or GIF.",
    });
  });

  it("refuses a JSON body", async () => {
    const { owner } = await createBusiness(server);

    const response = await owner.api.put(`/staff/${owner.staffId}/photo`).send({ uri: "file:///photo.jpg" });

    expect(response.status).toBe(400);
  });

  it("refuses a truncated image", async () => {
    const { owner } = await createBusiness(server);
    const content = await buildImage(900, 600).jpeg().toBuffer();

    const response = await uploadPhoto(owner, content.subarray(0, content.length / 2));

    expect(response.body.error.details.fields).toEqual({
      photo: "That photo is damaged and can’t be opened. Choose another.",
    });
  });

  it("refuses a small file with more than 64 megapixels", async () => {
    const { owner } = await createBusiness(server);

    const response = await uploadPhoto(owner, await buildImage(8001, 8000).jpeg().toBuffer());

    expect(response.body.error.details.fields).toEqual({ photo: "Choose a photo of at most 64 megapixels." });
  });

  it.each([
    [200, MAX_UPLOAD_BYTE_COUNT],
    [413, MAX_UPLOAD_BYTE_COUNT + 1],
  ])("returns %i for a file of %i bytes", async (expectedStatus, byteCount) => {
    const { owner } = await createBusiness(server);
    const paddedImage = Buffer.concat([await buildImage().jpeg().toBuffer()], byteCount);

    const response = await uploadPhoto(owner, paddedImage);

    expect(response.status).toBe(expectedStatus);
  });
});

describe("GET /photos/:id", () => {
  it("serves a cacheable image to any origin without a token", async () => {
    const { owner } = await createBusiness(server);

    const response = await getPhoto(await createPhoto(owner));

    expect(response.headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "private, max-age=31536000, immutable",
      "cross-origin-resource-policy": "cross-origin",
    });
  });

  it("returns 404 for a photo that was replaced", async () => {
    const { owner } = await createBusiness(server);
    const photoId = await createPhoto(owner);

    await createPhoto(owner);

    expect((await getPhoto(photoId)).status).toBe(404);
  });

  it("returns 404 for a photo that was deleted", async () => {
    const { owner } = await createBusiness(server);
    const photoId = await createPhoto(owner);

    await readBody(owner.api.delete(`/staff/${owner.staffId}/photo`));

    expect((await getPhoto(photoId)).status).toBe(404);
  });

  it("returns 404 for the photo of a removed staff member", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    const photoId = await createPhoto(employee);

    await removeStaffMember(salon, employee.staffId);

    expect((await getPhoto(photoId)).status).toBe(404);
  });
});
