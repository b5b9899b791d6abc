import { expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { ok, pulled } from "./support/people.js";
import { check, FAILING } from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

async function republish({ admin, template }, changes) {
  await ok(admin.put(`/templates/${template.id}`, { ...template, ...changes }));
  return ok(admin.post(`/templates/${template.id}/publish`));
}

test("publishing an edit makes version 2 under the same id", async () => {
  const place = await createWorkplace(server);
  const second = await republish(place, { passMark: 70 });
  expect(second).toMatchObject({ id: place.template.id, version: 2, passMark: 70 });
});

test("a question keeps its id in the next version", async () => {
  const place = await createWorkplace(server);
  const second = await republish(place, { questions: place.template.questions.toReversed() });
  expect(second.questions[2]).toMatchObject({ id: place.template.questions[0].id, order: 3 });
});

test("publishing again without an edit makes no new version", async () => {
  const { admin, template } = await createWorkplace(server);
  expect((await admin.post(`/templates/${template.id}/publish`)).body.version).toBe(1);
});

test("an edit that is not published reaches no phone", async () => {
  const { admin, worker, template } = await createWorkplace(server);
  await admin.put(`/templates/${template.id}`, { ...template, name: "Half-finished" });
  const held = (await pulled(worker, "template")).find((each) => each.id === template.id);
  expect(held.name).toBe("Yard check");
});

test("a new phone is given the versions that were superseded", async () => {
  const place = await createWorkplace(server);
  await republish(place, { passMark: 70 });
  expect(await pulled(place.worker, "templateVersion")).toMatchObject([
    { template: { id: place.template.id, version: 1, passMark: 80 } },
  ]);
});

test("a form is scored by its own version after a newer one is published", async () => {
  const place = await createWorkplace(server);
  await republish(place, { passMark: 70 });
  expect(await place.inspect({ values: FAILING })).toMatchObject({ score: 75, passed: false });
});

test("a form is accepted after its template is retired", async () => {
  const { admin, template, inspect } = await createWorkplace(server);
  await ok(admin.post(`/templates/${template.id}/retire`));
  expect((await inspect()).status).toBe("submitted");
});

test("a template that nobody could score is not published", async () => {
  const { admin, template } = await createWorkplace(server);
  await ok(admin.put(`/templates/${template.id}`, { ...template, questions: [check("Tidy?", 0)] }));
  const { body } = await admin.post(`/templates/${template.id}/publish`);
  expect(body.message).toMatch(/^Nothing can be scored/);
});
