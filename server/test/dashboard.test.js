import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { ok } from "./support/people.js";
import {
  CRITICAL,
  FAILING,
  moveAction,
  publishReportTemplate,
  publishTemplate,
  raiseAction,
} from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

// Wednesday noon in Chicago, where the clocks went forward on Sunday 14 March.
const NOW = "2027-03-17T17:00:00.000Z";

async function inChicago() {
  const place = await createWorkplace(server, {
    timeZone: "America/Chicago",
    regulator: "us_osha",
  });
  server.time = NOW;
  return { ...place, dashboard: (query = "") => ok(place.manager.get(`/dashboard?${query}`)) };
}

describe("figures", () => {
  test("two passes, one fail and one not scored make four inspections at 66.7%", async () => {
    const { inspect, dashboard } = await inChicago();
    await inspect();
    await inspect();
    await inspect({ values: FAILING });
    await inspect({ values: ["na", "na", "na"] });
    expect((await dashboard()).figures).toMatchObject({
      inspections: 4,
      passed: 2,
      failed: 1,
      passRate: 66.7,
    });
  });

  test("a draft is not counted", async () => {
    const { inspect, dashboard } = await inChicago();
    await inspect({ status: "draft" });
    expect((await dashboard()).inspectionsCompleted).toBe(0);
  });

  test("an audit is counted apart from inspections", async () => {
    const { organisation, inspect, dashboard } = await inChicago();
    await inspect({
      template: await publishTemplate(organisation, { kind: "audit" }),
      values: FAILING,
    });
    expect((await dashboard()).figures).toMatchObject({
      inspections: 0,
      passRate: null,
      audits: 1,
      failedAudits: 1,
    });
  });

  test("a site filter leaves other sites out", async () => {
    const { organisation, site, inspect, dashboard } = await inChicago();
    await inspect();
    await inspect({ site: await organisation.addSite("South Dock") });
    expect((await dashboard(`siteId=${site.id}`)).inspectionsCompleted).toBe(1);
  });

  test("a figure equals the number of records behind it", async () => {
    const { manager, inspect, dashboard } = await inChicago();
    for (const submittedAt of ["2027-02-16T05:59:59Z", "2027-02-16T06:00:00Z", NOW]) {
      await inspect({ values: FAILING, submittedAt });
    }
    const { from, to, figures } = await dashboard();
    const { items } = await ok(
      manager.get(`/forms?kind=inspection&result=fail&from=${from}&to=${to}`),
    );
    expect([figures.failed, items.length]).toEqual([2, 2]);
  });
});

describe("time", () => {
  test.each([
    ["the first second of 16 February", "2027-02-16T06:00:00Z", [1, 0]],
    ["the last second of 15 February", "2027-02-16T05:59:59Z", [0, 1]],
    ["the first second of 17 January", "2027-01-17T06:00:00Z", [0, 1]],
    ["the last second of 16 January", "2027-01-17T05:59:59Z", [0, 0]],
  ])(
    "an inspection from %s in Chicago counts in these 30 days and the 30 before as %j",
    async (_name, submittedAt, counts) => {
      const { inspect, dashboard } = await inChicago();
      await inspect({ submittedAt });
      const { figures, previous } = await dashboard();
      expect([figures.inspections, previous.inspections]).toEqual(counts);
    },
  );

  test("an incident counts in the week that it occurred, which starts at local midnight on Monday", async () => {
    const { report, dashboard } = await inChicago();
    await report({ occurredAt: "2027-03-15T04:59:00Z" });
    await report({ occurredAt: "2027-03-15T05:00:00Z" });
    await report({ occurredAt: "2027-03-15T05:30:00Z" });
    expect((await dashboard("days=7")).weeks).toMatchObject([
      { weekStart: "2027-03-08", from: "2027-03-11", to: "2027-03-14", incidents: 1 },
      { weekStart: "2027-03-15", from: "2027-03-15", to: "2027-03-17", incidents: 2 },
    ]);
  });

  test("today is the organisation's day when UTC has moved on", async () => {
    const { dashboard } = await inChicago();
    server.time = "2027-03-18T04:00:00.000Z";
    expect(await dashboard("days=7")).toMatchObject({ from: "2027-03-11", to: "2027-03-17" });
  });
});

describe("sites", () => {
  test("come worst first, then those with no pass rate", async () => {
    const { organisation, inspect, dashboard } = await inChicago();
    await organisation.addSite("Annex");
    const dock = await organisation.addSite("South Dock");
    await inspect();
    await inspect({ site: dock });
    await inspect({ site: dock, values: FAILING });
    expect((await dashboard()).sites).toMatchObject([
      { name: "South Dock", inspections: 2, passRate: 50 },
      { name: "North Yard", inspections: 1, passRate: 100 },
      { name: "Annex", inspections: 0, passRate: null, lastInspectionAt: null },
    ]);
  });

  test("show a last inspection from before the period", async () => {
    const { inspect, dashboard } = await inChicago();
    await inspect({ submittedAt: "2026-06-01T12:00:00.000Z" });
    expect((await dashboard()).sites).toMatchObject([
      { inspections: 0, lastInspectionAt: "2026-06-01T12:00:00.000Z" },
    ]);
  });
});

describe("failed inspections", () => {
  test("lead with the newest arrival, even if it was filled in days ago", async () => {
    const { inspect, dashboard } = await inChicago();
    const today = await inspect({ values: FAILING });
    server.time = "2027-03-17T17:05:00.000Z";
    const late = await inspect({ values: FAILING, submittedAt: "2027-03-12T12:00:00Z" });
    expect((await dashboard()).failedInspections.map((form) => form.id)).toEqual([
      late.id,
      today.id,
    ]);
  });

  test("name their failed questions, critical ones first", async () => {
    const { inspect, dashboard } = await inChicago();
    await inspect({ values: ["no", "yes", "no"] });
    expect((await dashboard()).failedInspections[0].failedQuestions).toMatchObject([
      { text: "Are the guards fitted?", critical: true },
      { text: "Are walkways clear?", critical: false },
    ]);
  });

  test("include a failed audit", async () => {
    const { organisation, inspect, dashboard } = await inChicago();
    await inspect({
      template: await publishTemplate(organisation, { kind: "audit" }),
      values: FAILING,
    });
    expect((await dashboard()).failedInspections).toMatchObject([{ kind: "audit" }]);
  });

  test("count the actions raised from them", async () => {
    const { worker, site, inspect, dashboard } = await inChicago();
    const { id: formId } = await inspect({ values: FAILING });
    await raiseAction(worker, { assignee: worker, site, formId });
    await moveAction(worker, await raiseAction(worker, { assignee: worker, site, formId }), "done");
    expect((await dashboard()).failedInspections[0].actions).toEqual({ raised: 2, outstanding: 1 });
  });
});

test("the question that fails most comes first", async () => {
  const { inspect, dashboard } = await inChicago();
  for (const values of [FAILING, CRITICAL, CRITICAL]) await inspect({ values });
  expect((await dashboard()).failingQuestions).toMatchObject([
    { text: "Are the guards fitted?", count: 2 },
    { text: "Are walkways clear?", count: 1 },
  ]);
});

test("the action counts ignore the period", async () => {
  const { worker, site, dashboard } = await inChicago();
  for (const dueDate of ["2025-01-01", "2027-03-16", "2027-03-17"]) {
    await raiseAction(worker, { assignee: worker, site, dueDate });
  }
  expect(await dashboard("days=7")).toMatchObject({ openActions: 3, overdueActions: 2 });
});

test("a worker's site totals count everyone's forms and hold nothing but numbers", async () => {
  const { organisation, worker, manager, site, inspect, report } = await inChicago();
  await inspect({ by: manager });
  await report({ by: manager, template: await publishReportTemplate(organisation, "near_miss") });
  expect(await ok(worker.get(`/sites/${site.id}/totals`))).toEqual({
    days: 30,
    generatedAt: NOW,
    inspections: 1,
    passed: 1,
    failed: 0,
    passRate: 100,
    audits: 0,
    failedAudits: 0,
    incidents: 0,
    nearMisses: 1,
    hazards: 0,
  });
});
