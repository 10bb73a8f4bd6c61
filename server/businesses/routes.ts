import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { createBusinessSchema, updateBusinessSchema } from "@/shared/schemas/business";
import { idParamsSchema } from "@/shared/schemas/common";
import { createBusiness } from "./create-business";
import { getBusiness } from "./get-business";
import { getBusinessCatalog } from "./get-business-catalog";
import { REGION_OPTIONS } from "./region-options";
import { updateBusiness } from "./update-business";

export function createBusinessesRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/region-options", (_request, response) => {
    response.json(REGION_OPTIONS);
  });

  router.post("/businesses", async (request, response) => {
    const input = createBusinessSchema.parse(request.body);
    response.status(201).json(await createBusiness(context, request.user, input));
  });

  router.get("/businesses/by-code/:code", async (request, response) => {
    response.json(await getBusinessCatalog(context, request.params.code));
  });

  router.get("/businesses/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getBusiness(context, request.user, id));
  });

  router.patch("/businesses/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = updateBusinessSchema.parse(request.body);
    response.json(await updateBusiness(context, request.user, id, input));
  });

  return router;
}
