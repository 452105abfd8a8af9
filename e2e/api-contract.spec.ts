import { expect, test } from "@playwright/test";
import WebSocket from "ws";

import { createApiClient } from "@/src/services/api/api.client";
import { systemClock } from "@/src/services/platform/system-clock";
import { defineContractTests } from "@/test-support/api-contract";

const createSocket = (url: string) => new WebSocket(url);

defineContractTests({
  expect,
  test: (name, body) =>
    test(name, ({ baseURL }) =>
      body(createApiClient({ apiUrl: baseURL, clock: systemClock, fetch, createSocket })),
    ),
});
