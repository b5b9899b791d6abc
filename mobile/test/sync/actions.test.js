import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ok } from "../../../server/test/support/people.js";
import { photoOn, raiseAction as raiseOnServer } from "../../../server/test/support/records.js";
import { findOwnAction, listOwnActions } from "../../database/actions.js";
import { listUnsentUploads } from "../../database/uploads.js";
import { toNewPhoto } from "../../sync/camera.js";
import { pullChanges } from "../../sync/pullChanges.js";
import { deleteForm } from "../../sync/queueForms.js";
import { moveAction, raiseAction } from "../../sync/queueWork.js";
import { deleteItem } from "../../sync/remedies.js";
import { drop, to } from "../support/link.js";
import { inTheField } from "./field.js";

async function raise({ phone, worker, site }, fields) {
  const details = {
    title: "Fix the gate",
    type: "corrective",
    priority: "high",
    dueDate: "2099-01-01",
  };
  await raiseAction(phone.workspace, {
    ...details,
    assigneeId: worker.id,
    siteId: site.id,
    photos: [],
    ...fields,
  });
  const [action] = await phone.read(listOwnActions, worker, ["open"]);
  return action;
}

async function finish(phone, action, picked = []) {
  const photos = picked.map((each) => toNewPhoto(phone.workspace, each));
  await moveAction(phone.workspace, action, { id: randomUUID(), toStatus: "done", photos });
  await phone.settle();
}

test("an action that is raised and finished offline arrives with its evidence", async () => {
  const field = await inTheField();
  const { phone, manager } = field;
  const evidence = phone.takePhoto();
  phone.link.isOffline = true;
  const action = await raise(field);
  await finish(phone, action, [evidence]);

  phone.link.isOffline = false;
  await phone.sync();

  const { status, history } = await ok(manager.get(`/actions/${action.id}`));
  const bytes = await ok(manager.get(`/media/${history[1].photos[0].remoteKey}`));
  expect([status, bytes]).toEqual(["done", evidence.bytes]);
});

test("deleting an unsent action deletes its unsent moves", async () => {
  const field = await inTheField();
  const { phone } = field;
  phone.link.isOffline = true;
  await finish(phone, await raise(field));
  await deleteItem(phone.workspace, (await phone.outbox())[0]);
  expect(await phone.outbox()).toEqual([]);
});

test("a pull does not undo a move that is not sent yet", async () => {
  const { phone, worker, supervisor, site } = await inTheField();
  const action = await raiseOnServer(supervisor, { assignee: worker, site });
  await phone.sync();
  phone.link.when(to("/sync"), drop);
  await finish(phone, action);

  await ok(supervisor.patch(`/actions/${action.id}`, { dueDate: "2099-06-01" }));
  await pullChanges(phone.workspace);

  expect(await phone.read(findOwnAction, worker, action.id)).toMatchObject({
    status: "done",
    dueDate: "2099-06-01",
  });
});

test("the user is shown the evidence photo that was one too many", async () => {
  const { phone, worker, supervisor, site } = await inTheField();
  const photos = Array.from({ length: 5 }, () => photoOn(randomUUID(), "action"));
  await finish(phone, await raiseOnServer(supervisor, { assignee: worker, site, photos }), [
    phone.takePhoto(),
  ]);
  expect(await phone.read(listUnsentUploads)).toMatchObject([
    { state: "failed", errorCode: "no_room" },
  ]);
});

test("an action outlives the draft that it was raised from", async () => {
  const field = await inTheField();
  const { phone, manager, yardCheck } = field;
  phone.link.isOffline = true;
  const draft = await phone.fillIn(yardCheck);
  const action = await raise(field, { formId: draft.id });
  await deleteForm(phone.workspace, await phone.form(draft.id));

  phone.link.isOffline = false;
  await phone.sync();

  expect((await ok(manager.get("/actions"))).items).toMatchObject([{ id: action.id }]);
});

test("a queued action arrives as confidential, ahead of a report that was marked so afterwards", async () => {
  const field = await inTheField();
  const { phone, manager, incident } = field;
  phone.link.isOffline = true;
  const draft = await phone.fillIn(incident);
  const action = await raise(field, { formId: draft.id });
  await draft.setDetails({ confidential: true });

  phone.link.isOffline = false;
  await phone.workspace.sync.resume();

  expect((await ok(manager.get(`/actions/${action.id}`))).confidential).toBe(true);
});
