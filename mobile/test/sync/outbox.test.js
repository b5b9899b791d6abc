import { DAY, MINUTE, SECOND } from "@handrail/core/dates.js";
import { describe, expect, test } from "vitest";
import { ok } from "../../../server/test/support/people.js";
import { decide, FAILING } from "../../../server/test/support/records.js";
import { readFact } from "../../database/facts.js";
import { deleteForm } from "../../sync/queueForms.js";
import { addFollowUp } from "../../sync/queueWork.js";
import { takeBack } from "../../sync/remedies.js";
import { syncInBackground } from "../../sync/runtime.js";
import { drop, loseReply, staySilent, to } from "../support/link.js";
import { NOTHING_UNSENT } from "../support/phone.js";
import { inTheField } from "./field.js";

const answerWith = (status) => () => ({ status, data: { code: "any", message: "Not this time." } });

test("a submitted form takes the server's status and score", async () => {
  const { phone, yardCheck } = await inTheField();
  const id = await phone.submit({ ...yardCheck, values: FAILING });
  expect(await phone.form(id)).toMatchObject({
    status: "submitted",
    syncState: "synced",
    score: 75,
    revision: 1,
  });
});

test("forms that were queued offline arrive oldest first", async () => {
  const { phone, yardCheck, arrivedIds } = await inTheField();
  phone.link.isOffline = true;
  const ids = [
    await phone.submit(yardCheck),
    await phone.submit(yardCheck),
    await phone.submit(yardCheck),
  ];
  phone.link.isOffline = false;
  await phone.sync();
  expect(await arrivedIds()).toEqual(ids);
});

test("the background task sends what a killed app left in the outbox", async () => {
  const { phone, yardCheck, arrivedIds } = await inTheField();
  phone.link.isOffline = true;
  const id = await phone.submit(yardCheck);
  phone.link.isOffline = false;
  await syncInBackground(phone.boot());
  expect(await arrivedIds()).toEqual([id]);
});

describe("retrying", () => {
  test("waits 5 seconds, 30 seconds, 2 minutes, and then 10 minutes each time", async () => {
    const { phone, yardCheck } = await inTheField();
    const tries = [];
    phone.link.when(to("/sync"), () => {
      tries.push(Date.parse(phone.clock.now()) / SECOND);
      return drop();
    });

    await phone.submit(yardCheck);
    await phone.pass(25 * MINUTE);

    expect(tries.slice(1).map((time, index) => Math.round(time - tries[index]))).toEqual([
      5, 30, 120, 600, 600,
    ]);
  });

  test.each([
    [408, "waiting"],
    [429, "waiting"],
    [503, "waiting"],
    [403, "failed"],
    [422, "failed"],
  ])("after a %i the item is %s, with the server's message", async (status, state) => {
    const { phone, yardCheck } = await inTheField();
    phone.link.when(to("/sync"), answerWith(status));
    await phone.submit(yardCheck);
    expect(await phone.outbox()).toMatchObject([{ state, lastError: "Not this time." }]);
  });

  test("signal that returns during the 10-minute wait, with no network event, is used within a minute", async () => {
    const { phone, yardCheck, arrivedIds } = await inTheField();
    phone.link.isOffline = true;
    phone.workspace.sync.resume();
    const id = await phone.submit(yardCheck);
    await phone.pass(4 * MINUTE);

    phone.link.isOffline = false;
    await phone.pass(20 * SECOND);

    expect(await arrivedIds()).toEqual([id]);
  });

  test("a server that stays silent is given up on by our own deadline", async () => {
    const { phone, yardCheck } = await inTheField();
    phone.link.when(to("/sync"), staySilent);
    await phone.submit(yardCheck);
    await phone.pass(20 * SECOND);
    expect(await phone.outbox()).toMatchObject([{ state: "waiting", attempts: 1 }]);
  });

  test("a try that a fast clock planned is not put off for two days once the clock is corrected", async () => {
    const { phone, incident, arrivedIds } = await inTheField();
    phone.clock.error = 2 * DAY;
    phone.link.isOffline = true;
    const id = await phone.submit(incident);

    phone.clock.error = 0;
    phone.link.isOffline = false;
    await phone.pass(5 * SECOND);

    expect(await arrivedIds()).toEqual([id]);
  });
});

describe("an item that will not go", () => {
  test.each([500, 422])("with a %i does not hold back an incident behind it", async (status) => {
    const { phone, yardCheck, incident, template, arrivedIds } = await inTheField();
    phone.link.when(
      (request) => request.data?.payload.templateId === template.id,
      answerWith(status),
    );
    await phone.submit(yardCheck);
    const id = await phone.submit(incident);
    expect(await arrivedIds()).toEqual([id]);
  });

  test("holds back a follow-up to its own record", async () => {
    const { phone, incident } = await inTheField();
    phone.link.when((request) => request.data?.entity === "form", answerWith(500));
    const form = await phone.form(await phone.submit(incident));
    await addFollowUp(phone.workspace, form, { type: "note", text: "Ambulance is here" });
    await phone.sync();
    expect((await phone.outbox())[1]).toMatchObject({ entity: "followUp", attempts: 0 });
  });

  test("can be taken back as a draft with its answers", async () => {
    const { phone, yardCheck } = await inTheField();
    phone.link.when(to("/sync"), answerWith(422));
    const id = await phone.submit(yardCheck);
    await takeBack(phone.workspace, (await phone.outbox())[0]);
    expect(await phone.form(id)).toMatchObject({ status: "draft", answers: { length: 3 } });
  });
});

describe("a reply that is lost", () => {
  async function lostReply() {
    const field = await inTheField();
    field.phone.link.when(to("/sync"), loseReply);
    const id = await field.phone.submit(field.yardCheck);
    field.phone.link.heal();
    return { ...field, id };
  }

  test("leaves the form shown as queued", async () => {
    const { phone, id } = await lostReply();
    expect((await phone.form(id)).status).toBe("queued");
  });

  test("ends in one submission", async () => {
    const { phone, id } = await lostReply();
    await phone.sync();
    expect(await phone.form(id)).toMatchObject({
      syncState: "synced",
      history: [{ type: "submitted" }],
    });
  });

  test.each(["returned", "signed_off"])(
    "shows no conflict when the form was %s before the resend",
    async (decision) => {
      const { phone, supervisor, id } = await lostReply();
      await ok(decide(supervisor, { id }, decision));
      await phone.sync();
      expect(await phone.form(id)).toMatchObject({ status: decision, syncState: "synced" });
    },
  );

  test("brings the form back if the user deletes it meanwhile", async () => {
    const { phone, id } = await lostReply();
    await deleteForm(phone.workspace, await phone.form(id));
    await phone.settle();
    expect((await phone.form(id)).status).toBe("submitted");
  });

  test("tells the user why their deleted form is back", async () => {
    const { phone, id } = await lostReply();
    await deleteForm(phone.workspace, await phone.form(id));
    await phone.settle();
    expect(phone.push.shown).toMatchObject([{ title: "Not deleted: Yard check" }]);
  });
});

describe.each([
  ["a Wi-Fi login page", { status: 200, data: "<html>Accept our terms</html>" }],
  ["a Wi-Fi login page that refuses", { status: 403, data: "<html>Log in first</html>" }],
  ["JSON that is not ours", { status: 200, data: { ok: true } }],
])("%s", (_name, reply) => {
  test("leaves the item queued", async () => {
    const { phone, yardCheck } = await inTheField();
    phone.link.intercept = () => reply;
    await phone.submit(yardCheck);
    expect(await phone.unsent()).toEqual({ ...NOTHING_UNSENT, items: 1 });
  });

  test("leaves the cursor unchanged", async () => {
    const { phone } = await inTheField();
    const before = await phone.read(readFact, "cursor");
    phone.link.intercept = () => reply;
    await phone.sync();
    expect(await phone.read(readFact, "cursor")).toBe(before);
  });
});

test("a queued form that is deleted offline never arrives", async () => {
  const { phone, yardCheck, arrivedIds } = await inTheField();
  phone.link.isOffline = true;
  await deleteForm(phone.workspace, await phone.form(await phone.submit(yardCheck)));
  phone.link.isOffline = false;
  await phone.sync();
  expect(await arrivedIds()).toEqual([]);
});
