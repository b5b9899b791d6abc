import { onTestFinished } from "vitest";
import { server } from "../../../server/test/support/fileServer.js";
import { ok } from "../../../server/test/support/people.js";
import { PASSING } from "../../../server/test/support/records.js";
import { createWorkplace } from "../../../server/test/support/workplace.js";
import { signedInPhone } from "../support/phone.js";

export { server };

export async function phoneOf(person) {
  const phone = await signedInPhone(server, person);
  onTestFinished(() => {
    phone.workspace.sync.stopFollowing();
    phone.destroy();
  });
  return phone;
}

/** A workplace, and its worker's phone after a first sync. `yardCheck` fills in a passing form. */
export async function inTheField() {
  const place = await createWorkplace(server);
  const { template, incidentTemplate, site, worker, manager } = place;
  return {
    ...place,
    phone: await phoneOf(worker),
    yardCheck: { template, site, values: PASSING },
    incident: { template: incidentTemplate, site, severity: "high" },
    onServer: (id) => ok(worker.get(`/forms/${id}`)),
    arrivedIds: async () =>
      (await ok(manager.get("/forms?status=submitted"))).items.map((form) => form.id),
  };
}
