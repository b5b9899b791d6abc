import { readdirSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import { SECOND } from "@handrail/core/dates.js";
import { describe, expect, test } from "vitest";
import { ok } from "../../../server/test/support/people.js";
import { listUnsentUploads, retryUpload } from "../../database/uploads.js";
import { recoverOpenDraft, rememberPhotoTarget } from "../../sync/camera.js";
import { deleteForm } from "../../sync/queueForms.js";
import { goOnWithoutPhoto } from "../../sync/remedies.js";
import { drop, loseReply, staySilent, to } from "../support/link.js";
import { inTheField } from "./field.js";

async function draftWithPhotos(count) {
  const field = await inTheField();
  const { phone, yardCheck, worker, onServer } = field;
  const draft = await phone.fillIn(yardCheck);
  const photos = [];
  while (photos.length < count) photos.push(await phone.photograph(draft));

  async function submit() {
    await (await phone.open(draft.id)).submit();
    await phone.settle();
  }
  async function arrivedBytes() {
    const form = await onServer(draft.id);
    return Promise.all(form.photos.map((photo) => ok(worker.get(`/media/${photo.remoteKey}`))));
  }
  return {
    ...field,
    id: draft.id,
    photos,
    submit,
    arrivedBytes,
    takenBytes: photos.map((photo) => photo.bytes),
  };
}

test("a form is submitted at once, and stays pending until its photos are up", async () => {
  const { phone, id, submit } = await draftWithPhotos(1);
  phone.link.when(to("/media"), drop);
  await submit();
  expect(await phone.form(id)).toMatchObject({ status: "submitted", syncState: "pending" });
});

test.each([drop, loseReply])(
  "all three photos arrive whole when the second meets %o",
  async (fault) => {
    const { phone, submit, arrivedBytes, takenBytes } = await draftWithPhotos(3);
    let uploads = 0;
    phone.link.when((request) => request.path === "/media" && (uploads += 1) === 2, fault);
    await submit();
    await phone.pass(5 * SECOND);
    expect(await arrivedBytes()).toEqual(takenBytes);
  },
);

test("an incident does not wait for another form's photo", async () => {
  const { phone, incident, submit, arrivedIds } = await draftWithPhotos(2);
  phone.link.when(to("/media"), staySilent);
  await submit();
  const id = await phone.submit(incident);
  expect(await arrivedIds()).toContain(id);
});

test("a slow upload that is still moving is not cut off", async () => {
  const { phone, submit } = await draftWithPhotos(1);
  phone.link.when(to("/media"), staySilent);
  await submit();
  const upload = phone.link.requests.at(-1);

  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    await phone.pass(15 * SECOND);
    upload.onUploadProgress({ progress });
  }

  expect(upload.signal.aborted).toBe(false);
});

test("a photo uploads after the cache is emptied and the documents folder has moved", async () => {
  const { phone, submit, arrivedBytes, takenBytes } = await draftWithPhotos(1);
  phone.kill();
  rmSync(phone.cache, { recursive: true });
  renameSync(phone.documents, `${phone.documents}-after-update`);
  phone.documents += "-after-update";

  await phone.launch();
  await submit();

  expect(await arrivedBytes()).toEqual(takenBytes);
});

test("a photo that was refused uploads when the user retries it", async () => {
  const { phone, photos, submit, arrivedBytes, takenBytes } = await draftWithPhotos(1);
  phone.link.when(to("/media"), () => ({ status: 413, data: "Too large for this proxy" }));
  await submit();

  phone.link.heal();
  await phone.workspace.commit((tx) => retryUpload(tx, photos[0].id));
  await phone.settle();

  expect(await arrivedBytes()).toEqual(takenBytes);
});

test("a deleted form that had been submitted after all still gets its photos", async () => {
  const { phone, id, submit, arrivedBytes, takenBytes } = await draftWithPhotos(1);
  phone.link.when(to("/sync"), loseReply);
  await submit();
  phone.link.heal();

  await deleteForm(phone.workspace, await phone.form(id));
  await phone.settle();

  expect(await arrivedBytes()).toEqual(takenBytes);
});

describe("when a photo's file is gone", () => {
  async function firstFileGone() {
    const field = await draftWithPhotos(2);
    await field.phone.workspace.files.remove(`photo-${field.photos[0].id}.jpg`);
    await field.submit();
    return { ...field, unsent: await field.phone.read(listUnsentUploads) };
  }

  test("the user sees which", async () => {
    const { photos, unsent } = await firstFileGone();
    expect(unsent).toMatchObject([{ id: photos[0].id, state: "failed", errorCode: "file_gone" }]);
  });

  test("going on without it stops reviewers from waiting for it", async () => {
    const { phone, id, unsent, onServer } = await firstFileGone();
    await goOnWithoutPhoto(phone.workspace, unsent[0]);
    await phone.settle();
    expect((await onServer(id)).photos.map((photo) => photo.uploadState)).toEqual([
      "failed",
      "uploaded",
    ]);
  });
});

test("a photo taken while the OS killed the app joins the question that asked for it", async () => {
  const { phone, id, template } = await draftWithPhotos(0);
  const questionId = template.questions[1].id;
  await rememberPhotoTarget(phone.workspace, { formId: id, questionId });
  await phone.launch();

  await recoverOpenDraft(phone.workspace, { recoverPhoto: async () => phone.takePhoto() });

  const { photos, answers } = await phone.form(id);
  expect(photos).toMatchObject([
    { parentId: answers.find((answer) => answer.questionId === questionId).id },
  ]);
});

test.each([
  ["stay until the server answers", true, 1],
  ["go once the server has answered", false, 0],
])("a deleted draft's photo files %s", async (_outcome, isOffline, count) => {
  const { phone, worker, id } = await draftWithPhotos(1);
  phone.link.isOffline = isOffline;
  await deleteForm(phone.workspace, await phone.form(id));
  await phone.settle();
  expect(readdirSync(join(phone.documents, worker.id))).toHaveLength(count);
});
