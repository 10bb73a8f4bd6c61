import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { idParamsSchema } from "@/shared/schemas/common";
import { createStaffMemberSchema, updateStaffMemberSchema } from "@/shared/schemas/staff";
import { acceptInvite, declineInvite } from "./answer-invite";
import { createStaffMember } from "./create-staff-member";
import { listNextWorkingDates } from "./list-next-working-dates";
import { listStaffMembers } from "./list-staff-members";
import { removeStaffMember } from "./remove-staff-member";
import { resendInvite } from "./resend-invite";
import { updateStaffMember } from "./update-staff-member";

export function createStaffRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/staff", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listStaffMembers(context, request.user, id)));
  });

  router.post("/businesses/:id/staff", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = createStaffMemberSchema.parse(request.body);
    response.status(201).json(await createStaffMember(context, request.user, id, input));
  });

  router.get("/businesses/:id/next-working-dates", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listNextWorkingDates(context, request.user, id)));
  });

  router.patch("/staff/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = updateStaffMemberSchema.parse(request.body);
    response.json(await updateStaffMember(context, request.user, id, input));
  });

  router.delete("/staff/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await removeStaffMember(context, request.user, id);
    response.sendStatus(204);
  });

  router.post("/staff/:id/invite", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await resendInvite(context, request.user, id));
  });

  router.post("/staff/:id/accept", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await acceptInvite(context, request.user, id));
  });

  router.post("/staff/:id/decline", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await declineInvite(context, request.user, id);
    response.sendStatus(204);
  });

  return router;
}
