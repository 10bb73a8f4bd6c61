import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createClient, createPastVisit } from "@/dev/testing/client-fixtures";
import { createSalon, createStaffBooking, type TestSalon } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { bookings, clients } from "@/drizzle/schema";
import { BATCH_SIZE } from "./read-batches";

const server = await setUpTestServer();

/** More notes than one batch holds. Each identifies one row. */
const UNIQUE_NOTES = Array.from({ length: BATCH_SIZE + 1 }, (_, index) => `note ${index}`).sort();

async function downloadCsv({ business, owner }: TestSalon, resource: string, params: object = {}): Promise<string> {
  return (await owner.api.get(`/businesses/${business.id}/exports/${resource}`).query(params)).text;
}

async function downloadDataLines(salon: TestSalon, resource: string, params?: object): Promise<string[]> {
  return (await downloadCsv(salon, resource, params)).split("\r\n").slice(1, -1);
}

function listSortedLastCells(lines: string[]): string[] {
  return lines.map((line) => line.slice(line.lastIndexOf(",") + 1)).sort();
}

describe("GET /businesses/:id/exports/clients", () => {
  it("has a byte order mark and the headings, and no client of another business", async () => {
    await createClient(await createSalon(server));

    expect(await downloadCsv(await createSalon(server), "clients")).toBe(
      "\uFEFFName,Phone,Email,Visits,No-shows,Spent,Currency,Last visit,Added,Blocked,Note\r\n",
    );
  });

  it("writes a client with accents, the phone number as text, and their figures", async () => {
    const salon = await createSalon(server);
    const client = { name: "Zoë 李", phone: "030 23125042", email: "zoe@example.com" };
    await createPastVisit(salon, "2027-03-01 10:00", { client, priceMinor: 1990 });

    expect(await downloadDataLines(salon, "clients")).toEqual([
      "Zoë 李,'+493023125042,zoe@example.com,1,0,19.90,EUR,2027-03-01,2027-03-08,No,",
    ]);
  });

  it.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)"])("keeps the name %j from becoming a formula", async (name) => {
    const salon = await createSalon(server);
    await createClient(salon, { name });

    expect(await downloadDataLines(salon, "clients")).toEqual([`'${name},,,0,0,0.00,EUR,,2027-03-08,No,`]);
  });

  it.each([
    ['Says "hi", often', '"Says ""hi"", often"'],
    ["Tea\n=1+1", '"Tea\n=1+1"'],
    ["Tea;=1+1", '"Tea;=1+1"'],
  ])("keeps the note %j in one cell", async (note, expectedCell) => {
    const salon = await createSalon(server);
    await createClient(salon, { name: "Mia", note });

    expect(await downloadDataLines(salon, "clients")).toEqual([`Mia,,,0,0,0.00,EUR,,2027-03-08,No,${expectedCell}`]);
  });

  it("writes each client once when more clients than one batch share a name", async () => {
    const salon = await createSalon(server);
    const row = { businessId: salon.business.id, name: "Mia", searchName: "mia", createdAt: new Date(0) };
    await server.context.db.insert(clients).values(UNIQUE_NOTES.map((note) => ({ ...row, note })));

    expect(listSortedLastCells(await downloadDataLines(salon, "clients"))).toEqual(UNIQUE_NOTES);
  });

  it.each([
    ["gzip", "gzip"],
    ["identity", undefined],
  ])("answers Accept-Encoding %s with Content-Encoding %s", async (acceptedEncoding, expectedEncoding) => {
    const { business, owner } = await createSalon(server);

    const response = await owner.api
      .get(`/businesses/${business.id}/exports/clients`)
      .set("Accept-Encoding", acceptedEncoding);

    expect(response.headers["content-type"]).toBe("text/csv; charset=utf-8");
    expect(response.headers["content-encoding"]).toBe(expectedEncoding);
  });
});

describe("GET /businesses/:id/exports/bookings", () => {
  it("holds only the bookings that start from firstDate to lastDate in the business's zone", async () => {
    const salon = await createSalon(server);
    for (const berlinTime of ["2027-02-28 23:00", "2027-03-01 00:00", "2027-03-07 23:15", "2027-03-08 00:00"]) {
      await createPastVisit(salon, berlinTime);
    }

    const lines = await downloadDataLines(salon, "bookings", { firstDate: "2027-03-01", lastDate: "2027-03-07" });

    expect(lines.map((line) => line.slice(0, 16))).toEqual(["2027-03-01,00:00", "2027-03-07,23:15"]);
  });

  it("writes bookings earliest first, in the business's local time across a clock change", async () => {
    const salon = await createSalon(server);
    const client = { name: "Zoë", phone: "030 23125042" };
    await createStaffBooking(salon, "2027-03-29 00:30", { allowOutsideHours: true });
    await createStaffBooking(salon, "2027-03-26 09:00", { client, note: "Short", staffNote: "Cash" });

    expect((await downloadCsv(salon, "bookings")).split("\r\n")).toEqual([
      "\uFEFFDate,Start,End,Service,Staff,Client,Phone,Email,Status,Price,Currency,Booked by,Client note,Private note",
      "2027-03-26,09:00,09:30,Cut,Ana Silva,Zoë,'+493023125042,,Confirmed,25.00,EUR,Team,Short,Cash",
      "2027-03-29,00:30,01:00,Cut,Ana Silva,,,,Confirmed,25.00,EUR,Team,,",
      "",
    ]);
  });

  it.each([
    ["EUR", ",72.50,EUR,"],
    ["JPY", ",7250,JPY,"],
    ["KWD", ",7.250,KWD,"],
  ])("writes a price with the decimals of %s", async (currency, expectedCells) => {
    const salon = await createSalon(server, { currency });
    await createStaffBooking(salon, "2027-03-09 09:00", { priceMinor: 7250 });

    expect(await downloadCsv(salon, "bookings")).toContain(expectedCells);
  });

  it("separates fields with semicolons for a decimal comma", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00");

    expect(await downloadDataLines(salon, "bookings", { decimalSeparator: "," })).toEqual([
      '2027-03-09;09:00;09:30;Cut;Ana Silva;;;;Confirmed;"25,00";EUR;Team;;',
    ]);
  });

  it("writes each booking once when more bookings than one batch share a start", async () => {
    const { db } = server.context;
    const salon = await createSalon(server);
    const [firstNote, ...otherNotes] = UNIQUE_NOTES;
    const { id } = await createPastVisit(salon, "2027-03-01 09:00", { staffNote: firstNote });
    const [row] = await db.select().from(bookings).where(eq(bookings.id, id));
    await db.insert(bookings).values(otherNotes.map((staffNote) => ({ ...row, id: undefined, staffNote })));

    expect(listSortedLastCells(await downloadDataLines(salon, "bookings"))).toEqual(UNIQUE_NOTES);
  });
});
