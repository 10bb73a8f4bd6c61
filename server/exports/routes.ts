import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { idParamsSchema } from "@/shared/schemas/common";
import { bookingExportQuerySchema, exportQuerySchema } from "@/shared/schemas/export";
import { sendCsvTable } from "./csv-table";
import { exportBookings } from "./export-bookings";
import { exportClients } from "./export-clients";

export function createExportsRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/exports/clients", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = exportQuerySchema.parse(request.query);
    await sendCsvTable(response, await exportClients(context, request.user, id, query), query);
  });

  router.get("/businesses/:id/exports/bookings", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = bookingExportQuerySchema.parse(request.query);
    await sendCsvTable(response, await exportBookings(context, request.user, id, query), query);
  });

  return router;
}
