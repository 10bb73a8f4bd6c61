import { and, count, eq, ne } from "drizzle-orm";
import { bookings, businesses, clients, type UserRow } from "@/drizzle/schema";
import { getAccount } from "@/server/account/get-account";
import { isUpcomingBooking } from "@/server/bookings/queries";
import type { ServerContext } from "@/server/context";
import { isUpcomingBookingOf } from "@/server/staff/queries";
import type { AffectedBusiness, DeletionPreview } from "@/shared/schemas/account-deletion";
import type { Membership } from "@/shared/schemas/user";
import { isClientRecordOf } from "./erase-client-data";
import { previewClosure } from "./preview-closure";

/** Omits the businesses that `user` owns, whose closures already count those bookings. */
function countAppointments({ db, clock }: ServerContext, user: UserRow): Promise<AffectedBusiness[]> {
  return db
    .select({ businessId: businesses.id, businessName: businesses.name, bookingCount: count() })
    .from(bookings)
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .where(and(isClientRecordOf(user), isUpcomingBooking(clock.getNow()), ne(businesses.ownerId, user.id)))
    .groupBy(businesses.id)
    .orderBy(businesses.name, businesses.id);
}

async function previewEmployment(
  { db, clock }: ServerContext,
  { business, staffId }: Membership,
): Promise<AffectedBusiness> {
  const bookingCount = await db.$count(bookings, isUpcomingBookingOf(staffId, clock.getNow()));
  return { businessId: business.id, businessName: business.name, bookingCount };
}

/** Describes what `deleteAccount` would do now in each role of `user`. */
export async function previewDeletion(context: ServerContext, user: UserRow): Promise<DeletionPreview> {
  const { memberships } = await getAccount(context, user);
  const preview: DeletionPreview = {
    appointments: await countAppointments(context, user),
    employments: [],
    closures: [],
  };
  for (const membership of memberships) {
    if (membership.role === "owner") preview.closures.push(await previewClosure(context, membership.business));
    else preview.employments.push(await previewEmployment(context, membership));
  }
  return preview;
}
