import { defineContractTests } from "@/test-support/api-contract";
import { createFakeServices } from "@/test-support/fakes/fake-services";

defineContractTests({
  expect,
  test: (name, body) =>
    it(name, async () => body((await createFakeServices({ isSignedIn: false })).api)),
});
