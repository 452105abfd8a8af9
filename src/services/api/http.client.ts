import type { ZodType } from "zod";

import {
  MIN_UPLOAD_BYTES_PER_MILLISECOND,
  REQUEST_TIMEOUT_MILLISECONDS,
  RESPONSE_BODY_TIMEOUT_MILLISECONDS,
} from "@/src/config/network.config";
import { zErrorResponse } from "@/src/generated/zod.gen";
import { ApiError, NetworkError } from "@/src/services/api/api-errors";
import type { Clock } from "@/src/types/services.types";
import { parseJson } from "@/src/utils/json.util";

export type HttpRequest = {
  method: "GET" | "POST" | "DELETE";
  headers: Record<string, string>;
  body: string | undefined;
  signal: AbortSignal;
};

type HttpResponse = { status: number; text(): Promise<string> };

export type HttpOptions = {
  apiUrl: string;
  clock: Clock;
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
};

type Call = [
  method: HttpRequest["method"],
  path: string,
  content: { token?: string; body?: unknown },
];

/** Both methods reject with an `ApiError` or a `NetworkError`. */
type HttpClient = {
  send(...call: Call): Promise<void>;
  requestJson<Result>(schema: ZodType<Result>, ...call: Call): Promise<Result>;
};

function getRequestTimeout(bodyText = ""): number {
  const uploadMilliseconds = bodyText.length / MIN_UPLOAD_BYTES_PER_MILLISECOND;
  return Math.max(REQUEST_TIMEOUT_MILLISECONDS, uploadMilliseconds);
}

async function fetchText(
  { apiUrl, clock, fetch }: HttpOptions,
  [method, path, { token, body }]: Call,
): Promise<{ status: number; text: string }> {
  const bodyText = JSON.stringify(body);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let cancelTimeout = clock.startTimer(abortRequest, getRequestTimeout(bodyText));
  try {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        Accept: "application/json",
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      },
      body: bodyText,
      signal: controller.signal,
    });
    cancelTimeout();
    cancelTimeout = clock.startTimer(abortRequest, RESPONSE_BODY_TIMEOUT_MILLISECONDS);
    return { status: response.status, text: await response.text() };
  } catch {
    throw new NetworkError(controller.signal.aborted);
  } finally {
    cancelTimeout();
  }
}

export function createHttpClient(options: HttpOptions): HttpClient {
  async function requestText(call: Call): Promise<string> {
    const { status, text } = await fetchText(options, call);
    if (status >= 200 && status < 300) return text;
    const envelope = parseJson(zErrorResponse, text);
    throw new ApiError(status, envelope?.code ?? "unknown");
  }

  return {
    send: async (...call) => void (await requestText(call)),
    async requestJson(schema, ...call) {
      const result = parseJson(schema, await requestText(call));
      if (result === null) throw new ApiError(200, "invalid_response");
      return result;
    },
  };
}
