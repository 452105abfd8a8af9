import * as fc from "fast-check";

import { createFakeClock, flushPromises } from "@/test-support/fakes/fake-clock";
import { FakeServer } from "@/test-support/fakes/fake-server";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { type Device, restartDevice, startDevice } from "@/test-support/fakes/start-device";

const DEVICE_COUNT = 3;

const ACTION_WEIGHTS = {
  edit: 8,
  delete: 1,
  undelete: 1,
  toggleNetwork: 3,
  loseResponse: 2,
  editDuringPush: 2,
  replayPush: 1,
  restart: 1,
  shiftClock: 1,
  advanceTime: 3,
};

const ACTIONS = Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
  Array(weight).fill(action),
);

const step = fc.record({
  action: fc.constantFrom<keyof typeof ACTION_WEIGHTS>(...ACTIONS),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  cardId: fc.constantFrom("card-a", "card-b", "card-c"),
  milliseconds: fc.constantFrom(1, 700, 4000, 45_000),
  skewMilliseconds: fc.constantFrom(-86_400_000, -90_000, 0, 240_000, 86_400_000),
  /** If false, the next step starts while this one's sync is still running. */
  isAwaited: fc.boolean(),
});

export const schedules = fc.array(step, { minLength: 15, maxLength: 50, size: "max" });

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

type DeviceState = {
  device: Device;
  skewMilliseconds: number;
  willLoseResponse: boolean;
  cardIdToEditDuringPush?: string;
  replayPush?: () => unknown;
  /** The version of each card that must survive: the last one that this device wrote. */
  expectedVersions: Map<string, string>;
};

/** Every edit gives its card a new name, so the name identifies the version. */
export function describeVersion(card) {
  return `${card.id} ${card.name}${card.deleted ? " deleted" : ""}`;
}

/** Three devices that run the real session, store and sync engine against the fake server. */
export class Simulation {
  readonly clock = createFakeClock();
  readonly server = new FakeServer(this.clock);
  readonly states: DeviceState[] = [];
  readonly deliveredVersions = new Set<string>();
  private editCount = 0;

  async start() {
    this.server.setPlan({ tier: "world" });
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      const state = { skewMilliseconds: 0, expectedVersions: new Map() } as DeviceState;
      const clock = { ...this.clock, now: () => this.clock.now() + state.skewMilliseconds };
      state.device = await startDevice({ server: this.server, clock });
      state.device.network.interceptor = (request, forward) =>
        request.path === "/sync/push" ? this.interceptPush(state, request, forward) : forward();
      this.states.push(state);
    }
    return this;
  }

  private async interceptPush(state: DeviceState, request, forward) {
    const { cardIdToEditDuringPush, willLoseResponse } = state;
    Object.assign(state, { cardIdToEditDuringPush: undefined, willLoseResponse: false });
    const response = forward();
    state.replayPush = forward;
    for (const card of JSON.parse(request.body).documents) {
      this.deliveredVersions.add(describeVersion(card));
    }
    if (cardIdToEditDuringPush) await this.editCard(state, cardIdToEditDuringPush);
    if (willLoseResponse) throw new Error("The response was lost.");
    return response;
  }

  private async editCard({ device, expectedVersions }: DeviceState, id: string) {
    const card = buildCard({ id, name: `Edit ${(this.editCount += 1)}` });
    const savedCard = await device.store.saveDocument({ ...card, updatedAt: undefined });
    expectedVersions.set(id, describeVersion(savedCard));
  }

  private async runStep({ action, deviceIndex, cardId, ...step }: Step) {
    const state = this.states[deviceIndex];
    const { store, network } = state.device;
    if (action === "edit") await this.editCard(state, cardId);
    if (action === "delete") await store.deleteDocuments([cardId]);
    if (action === "undelete") await store.restoreDocuments([cardId]);
    if (action === "delete" || action === "undelete") state.expectedVersions.delete(cardId);
    if (action === "toggleNetwork") network.setOnline(!network.isOnline);
    if (action === "loseResponse") state.willLoseResponse = true;
    if (action === "editDuringPush") state.cardIdToEditDuringPush = cardId;
    if (action === "replayPush") state.replayPush?.();
    if (action === "restart") state.device = await restartDevice(state.device);
    if (action === "shiftClock") state.skewMilliseconds = step.skewMilliseconds;
    if (action === "advanceTime") await this.clock.advance(step.milliseconds);
    if (step.isAwaited) await flushPromises();
  }

  async runSteps(steps: Step[]) {
    for (const step of steps) await this.runStep(step);
    await flushPromises();
  }

  /** Reconnects every device, lets the retries and polls run, and ends the sessions. */
  async finish() {
    for (const { device } of this.states) await device.setOnline(true);
    await this.clock.advance(65_000);
    for (const { device } of this.states) await device.session.close();
  }

  /** The server's current versions and their history. */
  listKeptVersions() {
    return Object.values(this.server.getAccount().collection.entries)
      .flatMap((entry) => [entry, ...entry.revisions])
      .map(({ document }) => describeVersion(document));
  }

  releaseDatabases() {
    this.states.forEach(({ device }) => device.databases.files.forEach((file) => file.close()));
  }
}
