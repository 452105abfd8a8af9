import type { EventSocket } from "@/src/services/api/event-socket";
import type { HttpRequest } from "@/src/services/api/http.client";
import { createEmitter } from "@/src/utils/emitter.util";
import { type FakeResponse, handleRequest } from "@/test-support/fakes/fake-routes";
import type { FakeServer } from "@/test-support/fakes/fake-server";

export const FAKE_API_URL = "https://api.example.test";

type RecordedRequest = HttpRequest & { path: string };

/** Replaces or delays a response. Throwing loses it; `forward` asks the server. */
type Interceptor = (
  request: RecordedRequest,
  forward: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Aborted"))),
  );
}

/** One device's link to the fake server. */
export class FakeNetwork {
  isOnline = true;
  areSocketsBlocked = false;
  interceptor: Interceptor | null = null;
  /** The requests made while online. */
  readonly requests: RecordedRequest[] = [];
  private readonly stateChanges = createEmitter<boolean>();
  readonly subscribe = this.stateChanges.subscribe;

  constructor(private readonly server: FakeServer) {}

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.stateChanges.emit(isOnline);
  }

  readonly fetch = async (url: string, http: HttpRequest) => {
    if (!this.isOnline) throw new TypeError("Network request failed");
    const request = { ...http, path: url.slice(FAKE_API_URL.length) };
    this.requests.push(request);
    const forward = () => handleRequest(this.server, url, http);
    const { status, body } = await Promise.race([
      this.interceptor ? this.interceptor(request, forward) : forward(),
      rejectOnAbort(http.signal),
    ]);
    const text = JSON.stringify(body) ?? "";
    return { status, text: async () => text };
  };

  readonly createSocket = (): EventSocket => {
    const subscriptions: (() => void)[] = [];
    const dispatch = (type: "onopen" | "onmessage" | "onclose") =>
      void Promise.resolve().then(() => (socket[type] as (() => void) | null)?.());
    const socket: EventSocket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      close() {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        dispatch("onclose");
      },
      send: (message) => {
        const session = this.server.sessionsByToken.get(JSON.parse(message as string).token);
        if (!session || session.isRevoked) return socket.close();
        subscriptions.push(
          this.subscribe((isOnline) => isOnline || socket.close()),
          this.server.changes.subscribe((account) => {
            if (account === session.account) dispatch("onmessage");
          }),
        );
        dispatch("onmessage");
      },
    };
    dispatch(this.isOnline && !this.areSocketsBlocked ? "onopen" : "onclose");
    return socket;
  };
}
