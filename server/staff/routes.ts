import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { idParamsSchema } from "@/shared/schemas/common";
import { createStaffMemberSchema } from "@/shared/schemas/staff";
import { acceptInvite } from "./accept-invite";
import { createStaffMember } from "./create-staff-member";
import { listStaffMembers } from "./list-staff-members";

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

  router.post("/staff/:id/accept", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await acceptInvite(context, request.user, id));
  });

  return router;
}
