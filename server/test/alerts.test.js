import { MINUTE } from "@handrail/core/dates.js";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { noticeTitles, ok } from "./support/people.js";
import { addFollowUp, CRITICAL, FAILING, personHurt } from "./support/records.js";
import { listJobs, mailsTo, runWaitingJobs } from "./support/server.js";
import { createWorkplace } from "./support/workplace.js";

const URGENT = "Urgent: incident at North Yard";

const acknowledge = (person, form) => person.post(`/forms/${form.id}/acknowledge`);
const pinnedIds = async (person) =>
  (await ok(person.get("/forms/urgent"))).items.map((form) => form.id);

async function letThirtyMinutesPass() {
  await runWaitingJobs(server);
  await expect.poll(() => listJobs(server, "repeatAlert")).toEqual([]);
}

describe("what is urgent", () => {
  test("an inspection with a critical fail is", async () => {
    const { manager, inspect } = await createWorkplace(server);
    const form = await inspect({ values: CRITICAL });
    expect(await pinnedIds(manager)).toEqual([form.id]);
  });

  test("an inspection that only misses its pass mark is not", async () => {
    const { manager, inspect } = await createWorkplace(server);
    await inspect({ values: FAILING });
    expect(await pinnedIds(manager)).toEqual([]);
  });

  test("a report of medium severity with a reporting duty is", async () => {
    const { manager, report } = await createWorkplace(server, { regulator: "great_britain" });
    const form = await report({ severity: "medium", people: [personHurt(["fracture"])] });
    expect(await pinnedIds(manager)).toEqual([form.id]);
  });

  test("a report becomes so when a follow-up raises its severity", async () => {
    const { supervisor, manager, report } = await createWorkplace(server);
    await addFollowUp(supervisor, await report(), { type: "severity", severity: "high" });
    expect(await noticeTitles(manager)).toEqual([URGENT]);
  });
});

describe("an alert", () => {
  test.each([
    ["worker", []],
    ["supervisor", [URGENT]],
    ["manager", [URGENT]],
    ["admin", [URGENT]],
  ])("leaves a %s with the notices %j", async (role, titles) => {
    const place = await createWorkplace(server);
    await place.report({ severity: "high" });
    expect(await noticeTitles(place[role])).toEqual(titles);
  });

  test("passes over a supervisor of other sites", async () => {
    const { organisation, supervisor, report } = await createWorkplace(server);
    const dock = await organisation.addSite("South Dock");
    await ok(supervisor.put("/me/sites", { siteIds: [dock.id] }));
    await report({ severity: "high" });
    expect(await noticeTitles(supervisor)).toEqual([]);
  });

  test("is mailed as plain text that names no person or injury", async () => {
    const { manager, report } = await createWorkplace(server);
    await report({ severity: "high", notes: "Tomas broke his leg", people: [personHurt()] });
    await expect
      .poll(() => mailsTo(server, manager).find((mail) => mail.subject === URGENT))
      .toEqual({
        to: manager.email,
        subject: URGENT,
        text: `${URGENT}\n\nIts severity is high. Read it and acknowledge it.\n\nOpen Handrail to see it.`,
      });
  });

  test("is not sent again for a plain note", async () => {
    const { worker, manager, report } = await createWorkplace(server);
    await addFollowUp(worker, await report({ severity: "high" }), {
      type: "note",
      text: "Area taped off",
    });
    expect(await noticeTitles(manager)).toEqual([URGENT]);
  });
});

describe("acknowledging", () => {
  test("unpins the report", async () => {
    const { supervisor, manager, report } = await createWorkplace(server);
    await ok(acknowledge(supervisor, await report({ severity: "high" })));
    expect(await pinnedIds(manager)).toEqual([]);
  });

  test("is not for the author", async () => {
    const { manager, report } = await createWorkplace(server);
    expect(
      (await acknowledge(manager, await report({ by: manager, severity: "high" }))).status,
    ).toBe(403);
  });

  test("twice is recorded once", async () => {
    const { supervisor, manager, report } = await createWorkplace(server);
    const form = await report({ severity: "high" });
    await ok(acknowledge(supervisor, form));
    expect((await ok(acknowledge(manager, form))).history).toHaveLength(2);
  });

  test("does not cover a duty that opens later", async () => {
    const { worker, manager, report } = await createWorkplace(server, { regulator: "us_osha" });
    const person = personHurt();
    const form = await report({ severity: "high", people: [person] });
    await ok(acknowledge(manager, form));
    await addFollowUp(worker, form, {
      type: "outcome",
      personId: person.id,
      outcome: { type: "admitted" },
    });
    expect(await pinnedIds(manager)).toEqual([form.id]);
  });
});

describe("the second alert", () => {
  test("is due 30 minutes after the first", async () => {
    const { report } = await createWorkplace(server);
    const { urgentSince } = await report({ severity: "high" });
    const job = (await listJobs(server, "repeatAlert")).at(-1);
    expect(Math.round((job.run_at - Date.parse(urgentSince)) / MINUTE)).toBe(30);
  });

  test("reaches managers after a server restart", async () => {
    const { manager, report } = await createWorkplace(server);
    await report({ severity: "high" });
    await server.restart();
    await letThirtyMinutesPass();
    expect(await noticeTitles(manager)).toEqual([URGENT, "Still urgent: incident at North Yard"]);
  });

  test("is not sent for an acknowledged report", async () => {
    const { manager, report } = await createWorkplace(server);
    await ok(acknowledge(manager, await report({ severity: "high" })));
    await letThirtyMinutesPass();
    expect(await noticeTitles(manager)).toEqual([URGENT]);
  });
});
