import { randomUUID } from "node:crypto";
import { addTime, DAY } from "@handrail/core/dates.js";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { noticeTitles, ok } from "./support/people.js";
import { CRITICAL, decide, FAILING, itemFor, sendForm, sendItem } from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

describe("a submission", () => {
  test("is scored by the server, whatever the phone claims", async () => {
    const { inspect } = await createWorkplace(server);
    const form = await inspect({ values: FAILING, score: 100, passed: true });
    expect(form).toMatchObject({ status: "submitted", revision: 1, score: 75, passed: false });
  });

  test("takes its author from the token", async () => {
    const { inspect, worker, manager } = await createWorkplace(server);
    expect((await inspect({ authorId: manager.id })).authorId).toBe(worker.id);
  });

  test("scores the same whatever the case or spacing of its answers", async () => {
    const { inspect } = await createWorkplace(server);
    expect((await inspect({ values: [" No ", "N/A", "YES"] })).score).toBe(66.7);
  });

  test("with a gap is refused by the question's name", async () => {
    const { worker, inspection } = await createWorkplace(server);
    const { status, body } = await sendForm(worker, inspection({ values: ["yes", "  ", "yes"] }));
    expect([status, body.message]).toEqual([
      422,
      'Question 2, "Is the lighting good?": Answer this question.',
    ]);
  });

  test("is accepted after its site has closed", async () => {
    const { admin, site, inspect } = await createWorkplace(server);
    await ok(admin.patch(`/sites/${site.id}`, { active: false }));
    expect((await inspect()).status).toBe("submitted");
  });

  test("is refused for another organisation's site", async () => {
    const { worker, inspection } = await createWorkplace(server);
    const { site } = await createWorkplace(server);
    expect((await sendForm(worker, inspection({ site }))).status).toBe(404);
  });

  test("is refused for another organisation's template", async () => {
    const { worker, inspection } = await createWorkplace(server);
    const other = await createWorkplace(server);
    await other.inspect();
    expect((await sendForm(worker, inspection({ template: other.template }))).status).toBe(404);
  });

  test("cannot take over a colleague's form", async () => {
    const { manager, inspect, inspection } = await createWorkplace(server);
    const { id } = await inspect({ status: "draft" });
    expect((await sendForm(manager, inspection({ id }))).status).toBe(404);
  });

  test("keeps the readable text of a note with a NUL and half an emoji", async () => {
    const { inspect } = await createWorkplace(server);
    expect((await inspect({ notes: "Oil\u0000 leak \ud83d🙂" })).notes).toBe("Oil leak 🙂");
  });

  test("from a clock two days fast counts from its arrival", async () => {
    const { report } = await createWorkplace(server);
    const occurredAt = addTime(new Date().toISOString(), 2 * DAY);
    const form = await report({ occurredAt });
    expect(form).toMatchObject({ occurredAt, countedAt: form.receivedAt });
  });
});

describe("an item that arrives more than once", () => {
  async function sendEightCopies() {
    const place = await createWorkplace(server);
    const form = place.inspection({ values: CRITICAL });
    const item = itemFor("form", form.id, form);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => sendItem(place.worker, item)),
    );
    return { ...place, form, item, replies };
  }

  test("is accepted every time", async () => {
    const { item, replies } = await sendEightCopies();
    expect(replies.map((reply) => reply.body.id)).toEqual(Array(8).fill(item.id));
  });

  test("makes one history entry", async () => {
    const { worker, form } = await sendEightCopies();
    expect((await ok(worker.get(`/forms/${form.id}`))).history).toHaveLength(1);
  });

  test("makes one notice", async () => {
    const { manager } = await sendEightCopies();
    expect(await noticeTitles(manager)).toEqual(["Urgent: inspection at North Yard"]);
  });

  test.each(["returned", "signed_off"])(
    "leaves a form that was %s since as it is",
    async (decision) => {
      const { worker, supervisor, form, item } = await sendEightCopies();
      await ok(decide(supervisor, form, decision));
      const { status, body } = await sendItem(worker, item);
      expect([status, body.record.status]).toEqual([200, decision]);
    },
  );
});

describe("the server's copy wins", () => {
  test("over an edit to a signed-off form", async () => {
    const { worker, supervisor, inspect, inspection } = await createWorkplace(server);
    const form = await inspect();
    await ok(decide(supervisor, form, "signed_off"));
    const { status, body } = await sendForm(worker, inspection({ id: form.id, baseRevision: 1 }));
    expect([status, body.record.status]).toEqual([409, "signed_off"]);
  });

  test("over a second submission of a submitted form", async () => {
    const { worker, inspect, inspection } = await createWorkplace(server);
    const { id } = await inspect();
    const { status, body } = await sendForm(worker, inspection({ id, values: FAILING }));
    expect([status, body.record.score]).toEqual([409, 100]);
  });

  test("over a draft that started from an earlier revision", async () => {
    const { worker, supervisor, inspect, inspection } = await createWorkplace(server);
    const form = await inspect();
    await ok(decide(supervisor, form, "returned"));
    expect((await sendForm(worker, inspection({ id: form.id, status: "draft" }))).status).toBe(409);
  });

  test("over an older draft", async () => {
    const { worker, inspect, inspection } = await createWorkplace(server);
    const { id } = await inspect({ status: "draft", notes: "later" });
    const older = inspection({ id, status: "draft", updatedAt: "2020-01-01T00:00:00Z" });
    const { status, body } = await sendForm(worker, older);
    expect([status, body.record.notes]).toEqual([409, "later"]);
  });
});

describe("a draft", () => {
  test("is backed up although it could not be submitted", async () => {
    const { inspect } = await createWorkplace(server);
    const draft = await inspect({ status: "draft", values: ["maybe"], notes: "x".repeat(2500) });
    expect(draft).toMatchObject({
      status: "draft",
      answers: [{ value: "maybe" }],
      notes: "x".repeat(2500),
    });
  });

  test("is not shown even to an admin", async () => {
    const { admin, inspect } = await createWorkplace(server);
    const { id } = await inspect({ status: "draft" });
    expect((await admin.get(`/forms/${id}`)).status).toBe(404);
  });

  test("of a returned form is not shown to its reviewer", async () => {
    const { supervisor, inspect } = await createWorkplace(server);
    const form = await inspect({ notes: "as submitted" });
    await ok(decide(supervisor, form, "returned"));
    await inspect({ id: form.id, status: "draft", baseRevision: 1, notes: "half an edit" });
    expect((await ok(supervisor.get(`/forms/${form.id}`))).notes).toBe("as submitted");
  });

  test("that was deleted is not brought back by a late backup", async () => {
    const { worker, inspection } = await createWorkplace(server);
    const id = randomUUID();
    await ok(sendItem(worker, itemFor("form", id)));
    await sendForm(worker, inspection({ id, status: "draft" }));
    expect((await worker.get(`/forms/${id}`)).status).toBe(404);
  });
});

test("a returned form cannot be deleted", async () => {
  const { worker, supervisor, inspect } = await createWorkplace(server);
  const form = await inspect();
  await ok(decide(supervisor, form, "returned"));
  const { status, body } = await sendItem(worker, itemFor("form", form.id));
  expect([status, body.record.status]).toEqual([409, "returned"]);
});
