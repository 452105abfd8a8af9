import * as fc from "fast-check";

import {
  describeVersion,
  schedules,
  Simulation,
} from "@/src/services/sync/__tests__/sync-simulation";

// Removes the retry jitter, so that a seed always produces the same schedule.
jest.mock("@/src/services/sync/retry-delay", () => {
  const { getRetryDelay } = jest.requireActual("@/src/services/sync/retry-delay");
  return { getRetryDelay: (failureCount: number) => getRetryDelay(failureCount, 0) };
});

// A schedule takes a quarter of a second, so shrinking a failure would exceed the test timeout.
const PROPERTY_OPTIONS = {
  seed: 20260901,
  endOnFailure: true,
  numRuns: Number(process.env.SIMULATION_RUNS ?? 25),
};

function indexById(cards) {
  return Object.fromEntries(cards.map((card) => [card.id, card]));
}

function expectConvergence(simulation: Simulation) {
  const serverCards = indexById(simulation.server.listDocuments("card"));
  const keptVersions = simulation.listKeptVersions();
  for (const { device, expectedVersions } of simulation.states) {
    expect(indexById(device.listDeviceDocuments("card"))).toEqual(serverCards);
    expect(device.getStatus().pendingCount).toBe(0);
    expect(device.crashReporter.reports).toEqual([]);
    expect(keptVersions).toEqual(expect.arrayContaining([...expectedVersions.values()]));
  }
}

it("converges, with every version that reached the server current or in the history", async () => {
  const property = fc.asyncProperty(schedules, async (steps) => {
    const simulation = await new Simulation().start();
    await simulation.runSteps(steps);
    await simulation.finish();

    expectConvergence(simulation);
    const deliveredVersions = [...simulation.deliveredVersions];
    expect(simulation.listKeptVersions()).toEqual(expect.arrayContaining(deliveredVersions));
    simulation.releaseDatabases();
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it("converges after a server restore, keeping every version that a device held", async () => {
  const property = fc.asyncProperty(schedules, schedules, schedules, async (kept, lost, later) => {
    const simulation = await new Simulation().start();
    await simulation.runSteps(kept.slice(0, 15));
    const restoreBackup = simulation.server.createBackup();
    await simulation.runSteps(lost);
    restoreBackup();
    for (const state of simulation.states) {
      const cards = state.device.listDeviceDocuments("card");
      state.expectedVersions = new Map(cards.map((card) => [card.id, describeVersion(card)]));
      state.replayPush = undefined;
    }
    await simulation.runSteps(later.slice(0, 15));
    await simulation.finish();

    expectConvergence(simulation);
    simulation.releaseDatabases();
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
