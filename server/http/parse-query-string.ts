import { parse, type ParsedUrlQuery } from "node:querystring";

/** Treats a parameter without a value, as in `?cursor=`, as absent. Express passes null for a URL without a query. */
export function parseQueryString(queryString: string | null): ParsedUrlQuery {
  return Object.fromEntries(Object.entries(parse(queryString ?? "")).filter(([, value]) => value !== ""));
}
