import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { idParamsSchema } from "@/shared/schemas/common";
import { reportQuerySchema } from "@/shared/schemas/report";
import { getReport } from "./get-report";

export function createReportsRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/report", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = reportQuerySchema.parse(request.query);
    response.json(await getReport(context, request.user, id, query));
  });

  return router;
}
