import { DAY, MINUTE } from "@handrail/core/dates.js";
import { describe, expect, test } from "vitest";
import { ok } from "../../../server/test/support/people.js";
import { decide } from "../../../server/test/support/records.js";
import { pullChanges } from "../../sync/pullChanges.js";
import { deleteForm } from "../../sync/queueForms.js";
import { discardMine, keepMineAsDraft } from "../../sync/remedies.js";
import { holdNextReply } from "../support/link.js";
import { NOTHING_UNSENT } from "../support/phone.js";
import { inTheField, phoneOf } from "./field.js";

async function writeNotes(phone, id, notes) {
  const draft = await phone.open(id);
  await draft.setDetails({ notes });
  await draft.close();
  await phone.settle();
}

async function draftOnTwoPhones() {
  const field = await inTheField();
  const { id } = await field.phone.fillIn(field.yardCheck);
  await writeNotes(field.phone, id, "first");
  return { ...field, id, tablet: await phoneOf(field.worker) };
}

test("a draft is backed up when the editor closes, and reaches its author's other phone", async () => {
  const { tablet, id } = await draftOnTwoPhones();
  expect(await tablet.form(id)).toMatchObject({
    status: "draft",
    notes: "first",
    answers: { length: 3 },
  });
});

test("an open draft is backed up when the app leaves the foreground", async () => {
  const { phone, yardCheck, onServer } = await inTheField();
  const { id } = await phone.fillIn({ ...yardCheck, notes: "halfway" });
  await phone.workspace.sync.suspend();
  expect((await onServer(id)).notes).toBe("halfway");
});

test("a backup is not counted as waiting", async () => {
  const { phone, id } = await draftOnTwoPhones();
  phone.link.isOffline = true;
  await writeNotes(phone, id, "second");
  expect(await phone.unsent()).toEqual(NOTHING_UNSENT);
});

test("a deleted draft leaves the other phone too", async () => {
  const { phone, tablet, id } = await draftOnTwoPhones();
  await deleteForm(phone.workspace, await phone.form(id));
  await phone.settle();
  await tablet.sync();
  expect(await tablet.form(id)).toBeNull();
});

test("a pull does not overwrite an edit that is not sent yet", async () => {
  const { phone, tablet, id } = await draftOnTwoPhones();
  await (await tablet.open(id)).setDetails({ notes: "still typing" });
  await writeNotes(phone, id, "second");
  await pullChanges(tablet.workspace);
  expect((await tablet.form(id)).notes).toBe("still typing");
});

test('both sides end on "B" when the reply for "A" arrives after the edit to "B"', async () => {
  const { phone, id, onServer } = await draftOnTwoPhones();
  const replyForA = holdNextReply(phone.link, "/sync");
  await writeNotes(phone, id, "A");
  await writeNotes(phone, id, "B");

  replyForA.release();
  await phone.settle();

  expect([(await phone.form(id)).notes, (await onServer(id)).notes]).toEqual(["B", "B"]);
});

test("an edit made after a fast clock was corrected still wins", async () => {
  const { phone, id, onServer } = await draftOnTwoPhones();
  phone.clock.error = 2 * DAY;
  await writeNotes(phone, id, "while fast");
  phone.clock.error = 0;
  await writeNotes(phone, id, "after correction");
  expect((await onServer(id)).notes).toBe("after correction");
});

test("a slow reply does not undo a sign-off that a pull has brought", async () => {
  const { phone, supervisor, yardCheck } = await inTheField();
  const slowReply = holdNextReply(phone.link, "/sync");
  const id = await phone.submit(yardCheck);
  await ok(decide(supervisor, { id }, "signed_off"));
  await pullChanges(phone.workspace);

  slowReply.release();
  await phone.settle();

  expect((await phone.form(id)).status).toBe("signed_off");
});

test("of two drafts edited apart, the earlier one becomes a conflict", async () => {
  const { phone, tablet, id } = await draftOnTwoPhones();
  tablet.link.isOffline = true;
  await writeNotes(tablet, id, "earlier");
  await phone.pass(5 * MINUTE);
  await writeNotes(phone, id, "later");

  tablet.link.isOffline = false;
  await tablet.sync();

  expect(await tablet.outbox()).toMatchObject([
    { state: "conflict", lastError: "A later draft was saved on another phone." },
  ]);
});

test("a returned form is edited and arrives as revision 2", async () => {
  const { phone, supervisor, yardCheck, onServer } = await inTheField();
  const id = await phone.submit(yardCheck);
  await ok(decide(supervisor, { id }, "returned"));
  await phone.sync();

  await writeNotes(phone, id, "Bay 2 checked");
  await (await phone.open(id)).submit();
  await phone.settle();

  expect(await onServer(id)).toMatchObject({
    status: "submitted",
    revision: 2,
    notes: "Bay 2 checked",
  });
});

test("a returned form opens at its first failed answer", async () => {
  const { phone, supervisor, yardCheck } = await inTheField();
  const id = await phone.submit({ ...yardCheck, values: ["yes", "no", "yes"] });
  await ok(decide(supervisor, { id }, "returned"));
  await phone.sync();
  expect((await phone.open(id)).current().form.step).toBe(1);
});

describe("an offline edit to a form that was signed off meanwhile", () => {
  async function inConflict() {
    const field = await draftOnTwoPhones();
    const { phone, tablet, supervisor, id } = field;
    tablet.link.isOffline = true;
    const photo = await tablet.photograph(await tablet.open(id));
    await writeNotes(tablet, id, "mine");
    await (await phone.open(id)).submit();
    await phone.settle();
    await ok(decide(supervisor, { id }, "signed_off"));
    tablet.link.isOffline = false;
    await tablet.sync();
    return { ...field, photo, item: (await tablet.outbox())[0] };
  }

  test("is kept, as a conflict", async () => {
    const { tablet, id } = await inConflict();
    expect(await tablet.form(id)).toMatchObject({ syncState: "conflict", notes: "mine" });
  });

  test("gives way to the signed-off form when it is discarded", async () => {
    const { tablet, id, item } = await inConflict();
    await discardMine(tablet.workspace, item);
    expect(await tablet.form(id)).toMatchObject({
      status: "signed_off",
      syncState: "synced",
      notes: "first",
    });
  });

  test("can be kept as a new draft, which is submitted with its photo", async () => {
    const { tablet, worker, item, photo, onServer } = await inConflict();
    const copyId = await keepMineAsDraft(tablet.workspace, item);
    await (await tablet.open(copyId)).submit();
    await tablet.sync();

    const copy = await onServer(copyId);
    const bytes = await ok(worker.get(`/media/${copy.photos[0].remoteKey}`));
    expect({ ...copy, bytes }).toMatchObject({
      status: "submitted",
      notes: "mine",
      bytes: photo.bytes,
    });
  });
});
