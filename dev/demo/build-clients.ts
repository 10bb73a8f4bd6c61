import { randomUUID } from "node:crypto";
import type { ClientRow, clients } from "@/drizzle/schema";
import { normalizeSearchText } from "@/shared/input/search-text";

/** The lengths of the two lists have no common factor, so names repeat only after every pair is used. */
const FIRST_NAMES = `Aaron Abby Ada Aiko Alba Alex Ali Amir Anya Arjun Asha Bea Bilal Bo Bruno Carla Chen
  Chloe Cora Dara Diego Dina Eli Elsa Emeka Emma Eva Ezra Farid Femi Finn Freya Gia Grace
  Gus Hana Hugo Ida Imani Inês Iris Ivan Jade Jin Jon José Joy Kai Kira Kofi Lars
  Lena Leo Liv Lucía Luis Mara Max Mei Milo Nadia Nico Nina Noor Olga Omar Oscar Otto
  Paolo Pia Priya Quinn Ravi Rhea Rosa Rui Sam Sara Sofia Sven Tariq Tess Tia Tom Ugo
  Uma Vera Vik Wen Will Xavi Yara Yuki Yusuf Zara Zev Zoë`.split(/\s+/);
const LAST_NAMES =
  "Alves Berg Costa Dwyer Fischer Haddad Ito Jansen Keller Kovač Lindt Lund Moran Mori Müller Novak O’Neill Ortiz Petrov Rao Reyes Santos Sayed".split(
    " ",
  );

/** Builds clients with fictional contact data. Every third has no email address. */
export function buildClients(
  businessId: string,
  clientCount: number,
  createdAt: Date,
): (typeof clients.$inferInsert & Pick<ClientRow, "id">)[] {
  return Array.from({ length: clientCount }, (_, index) => {
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    const searchName = normalizeSearchText(name);
    const phone = `+1${503 + Math.floor(index / 100)}55501${String(index % 100).padStart(2, "0")}`;
    const email = index % 3 === 0 ? null : `${searchName.replace(/\W+/g, ".")}${index}@example.com`;
    return { id: randomUUID(), businessId, name, searchName, phone, email, createdAt };
  });
}
