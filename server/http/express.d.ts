import type { UserRow } from "@/drizzle/schema";

declare module "express-serve-static-core" {
  interface Request {
    /** Set by `createRequestLogger`. */
    id: string;
    /** Set by `requireSession`. */
    user: UserRow;
    /** Set by `requireSession`. */
    sessionId: string;
  }
}
