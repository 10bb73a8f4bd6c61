import type { BaseQueryApi, QueryReturnValue } from "@reduxjs/toolkit/query";
import { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { synchronizeClock } from "@/lib/store/clock-slice";
import { selectIsOnline, selectResumeCount, setOnline } from "@/lib/store/connection-slice";
import { clearSession, selectToken, setToken } from "@/lib/store/session-slice";
import type { RootState } from "@/lib/store/store";
import { REFRESH_TOKEN_KEY, type StoreDependencies } from "@/lib/store/store-dependencies";
import { sessionTokenSchema } from "@/shared/schemas/auth";
import { errorResponseSchema } from "@/shared/schemas/error";
import type { ApiError } from "./api-error";

/** The `Date` header of a slower response is out of date: a suspended app receives its response when it resumes. */
const MAX_CLOCK_SAMPLE_LATENCY_MS = 10_000;

type ApiResult = QueryReturnValue<unknown, ApiError, undefined>;

/** A reverse proxy answers without our error body when the server is down or the request is too large. */
function toApiError(response: AxiosResponse | undefined): ApiError {
  const body = errorResponseSchema.safeParse(response?.data);
  if (body.success) return { code: body.data.error.code, details: body.data.error.details };
  return { code: response?.status === 413 ? "payload_too_large" : "network_error", details: {} };
}

function getToken(api: BaseQueryApi): string | null {
  return selectToken(api.getState() as RootState);
}

function getResumeCount(api: BaseQueryApi): number {
  return selectResumeCount(api.getState() as RootState);
}

function reportConnection(api: BaseQueryApi, isOnline: boolean): void {
  if (selectIsOnline(api.getState() as RootState) !== isOnline) api.dispatch(setOnline(isOnline));
}

async function sendRequest(request: AxiosRequestConfig, api: BaseQueryApi): Promise<ApiResult> {
  const { httpClient } = api.extra as StoreDependencies;
  const token = getToken(api);
  const headers = { ...request.headers, Authorization: token && `Bearer ${token}` };
  const sentAtMs = Date.now();
  const initialResumeCount = getResumeCount(api);
  try {
    const response = await httpClient.request({ ...request, headers });
    reportConnection(api, true);
    if (Date.now() - sentAtMs <= MAX_CLOCK_SAMPLE_LATENCY_MS) {
      api.dispatch(synchronizeClock(Date.parse(response.headers.date) - Date.now()));
    }
    return { data: response.status === 204 ? null : response.data };
  } catch (cause) {
    if (!isAxiosError(cause)) throw cause;
    const error = toApiError(cause.response);
    if (error.code !== "network_error") return { error };
    // The system closes the sockets of a suspended app, which says nothing about the network.
    const wasSuspended = getResumeCount(api) !== initialResumeCount;
    if (wasSuspended) return api.type === "query" ? sendRequest(request, api) : { error };
    reportConnection(api, false);
    return { error };
  }
}

async function refreshToken(api: BaseQueryApi): Promise<ApiResult> {
  const { secureStorage } = api.extra as StoreDependencies;
  const data = { refreshToken: (await secureStorage.getItem(REFRESH_TOKEN_KEY)) ?? "" };
  return sendRequest({ method: "POST", url: "/auth/refresh", data }, api);
}

/** Sends `request`. On 401 it refreshes the session token once and retries; if that is rejected, it signs out. */
export async function sendAuthorizedRequest(request: AxiosRequestConfig, api: BaseQueryApi): Promise<ApiResult> {
  const token = getToken(api);
  const result = await sendRequest(request, api);
  if (result.error?.code !== "unauthorized" || !token) return result;

  const refreshResult = await refreshToken(api);
  if (!getToken(api)) return result;
  if (refreshResult.error) {
    if (refreshResult.error.code === "unauthorized") api.dispatch(clearSession());
    return refreshResult;
  }
  api.dispatch(setToken(sessionTokenSchema.parse(refreshResult.data).token));
  return sendRequest(request, api);
}
