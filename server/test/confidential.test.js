import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { noticeTitles, ok } from "./support/people.js";
import {
  addFollowUp,
  decide,
  personHurt,
  photoOn,
  raiseAction,
  upload,
} from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

async function confidentialReport() {
  const place = await createWorkplace(server, { regulator: "us_osha" });
  const photo = photoOn(randomUUID());
  const form = await place.report({
    id: photo.parentId,
    confidential: true,
    severity: "high",
    people: [personHurt(["admitted"])],
    photos: [photo],
  });
  return { ...place, form, ...(await ok(upload(place.worker, photo.id))) };
}

describe("a confidential report reaches a manager, and not a supervisor,", () => {
  test.each([
    ["its detail", (person, { form }) => person.get(`/forms/${form.id}`)],
    ["its photo", (person, { remoteKey }) => person.get(`/media/${remoteKey}`)],
    ["sign-off", (person, { form }) => decide(person, form, "signed_off")],
    ["acknowledging", (person, { form }) => person.post(`/forms/${form.id}/acknowledge`)],
    ["a follow-up", (person, { form }) => addFollowUp(person, form, { type: "note", text: "Hm" })],
  ])("by %s", async (_route, call) => {
    const place = await confidentialReport();
    const replies = [await call(place.supervisor, place), await call(place.manager, place)];
    expect(replies.map((reply) => reply.status)).toEqual([404, 200]);
  });

  test.each([
    "/forms",
    "/forms?status=submitted",
    "/forms/urgent",
    "/forms/export",
    "/dashboard",
    "/changes",
  ])("by %s", async (path) => {
    const { supervisor, manager, form } = await confidentialReport();
    const replies = [await supervisor.get(path), await manager.get(path)];
    expect(replies.map((reply) => reply.text.includes(form.id))).toEqual([false, true]);
  });

  test("in the figures", async () => {
    const { supervisor, manager } = await confidentialReport();
    const dashboards = [
      await ok(supervisor.get("/dashboard")),
      await ok(manager.get("/dashboard")),
    ];
    expect(dashboards).toMatchObject([
      { figures: { incidents: 0 }, openReports: 0 },
      { figures: { incidents: 1 }, openReports: 1 },
    ]);
  });
});

test("a confidential report is in its author's own list", async () => {
  const { worker, form } = await confidentialReport();
  expect((await ok(worker.get("/forms"))).items).toMatchObject([{ id: form.id }]);
});

test("a confidential report is left out of a worker's site totals", async () => {
  const { worker, site } = await confidentialReport();
  expect((await ok(worker.get(`/sites/${site.id}/totals`))).incidents).toBe(0);
});

test("a confidential report stays so when it is submitted again without the flag", async () => {
  const { supervisor, manager, form, report } = await confidentialReport();
  await ok(decide(manager, form, "returned"));
  await report({ id: form.id, baseRevision: 1, confidential: false });
  expect((await supervisor.get(`/forms/${form.id}/submissions/1`)).status).toBe(404);
});

describe("an action from a confidential report", () => {
  test("is hidden from a supervisor when it arrives after the report", async () => {
    const { worker, supervisor, manager, site, form } = await confidentialReport();
    await raiseAction(worker, { assignee: manager, site, formId: form.id });
    expect((await ok(supervisor.get("/actions"))).items).toEqual([]);
  });

  test("is hidden from a supervisor when the report arrives after it", async () => {
    const { worker, supervisor, manager, site, report } = await createWorkplace(server);
    const action = await raiseAction(worker, { assignee: manager, site, formId: randomUUID() });
    await report({ id: action.formId, confidential: true });
    expect((await supervisor.get(`/actions/${action.id}`)).status).toBe(404);
  });

  test("reaches a supervisor who is its assignee", async () => {
    const { supervisor, manager, site, form } = await confidentialReport();
    await raiseAction(manager, { assignee: supervisor, site, formId: form.id });
    expect(await noticeTitles(supervisor)).toEqual(["Marta Klein assigned you an action"]);
  });
});
