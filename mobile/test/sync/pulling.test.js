import { existsSync, readFileSync } from "node:fs";
import { describe, expect, onTestFinished, test } from "vitest";
import { ok } from "../../../server/test/support/people.js";
import { decide, pdfBytes, publishDocument } from "../../../server/test/support/records.js";
import { listSites } from "../../database/directory.js";
import { listDocuments } from "../../database/documents.js";
import { readFact } from "../../database/facts.js";
import { listUnreadNoticeIds } from "../../database/notices.js";
import { fetchDocumentFile } from "../../sync/documents.js";
import { readNotices } from "../../sync/queueWork.js";
import { drop, to } from "../support/link.js";
import { createPhone } from "../support/phone.js";
import { inTheField, phoneOf, server } from "./field.js";

test("a first sync that is cut off resumes from its last page", async () => {
  const { organisation, worker } = await inTheField();
  for (let number = 1; number < 150; number += 1) await organisation.addSite(`Depot ${number}`);
  const phone = createPhone(server);
  onTestFinished(phone.destroy);
  await phone.launch();
  await phone.signIn(worker);
  phone.link.when((request) => request.params.since > 0, drop);
  await phone.sync();

  await phone.launch();
  phone.link.when((request) => request.params.since === 0, drop);
  await phone.sync();

  expect(await phone.read(listSites)).toHaveLength(150);
});

describe("a notice", () => {
  async function signedOff() {
    const field = await inTheField();
    await ok(decide(field.supervisor, await field.inspect(), "signed_off"));
    return field;
  }

  test("reaches an open app by itself", async () => {
    const { phone, supervisor, inspect } = await inTheField();
    const form = await inspect();
    phone.workspace.sync.resume();
    await phone.settle();
    await ok(decide(supervisor, form, "signed_off"));
    await expect
      .poll(() => phone.push.shown)
      .toMatchObject([{ title: "Signed off: inspection at North Yard" }]);
  });

  test("is not announced again by a new phone's first sync", async () => {
    const { worker } = await signedOff();
    expect((await phoneOf(worker)).push.shown).toEqual([]);
  });

  test("that is read on one phone is read on the next", async () => {
    const { phone, worker } = await signedOff();
    await phone.sync();
    await readNotices(phone.workspace, await phone.read(listUnreadNoticeIds));
    await phone.settle();
    expect(await (await phoneOf(worker)).read(listUnreadNoticeIds)).toEqual([]);
  });
});

test("a server that was restored from a backup gets back the form and photo that it lost", async () => {
  const { phone, worker, yardCheck, onServer } = await inTheField();
  const counterAtBackup = await phone.read(readFact, "cursor");
  const draft = await phone.fillIn(yardCheck);
  const photo = await phone.photograph(draft);
  await draft.submit();
  await phone.sync();
  await server.pool.query(`
    DELETE FROM form_events WHERE form_id = '${draft.id}';
    DELETE FROM forms WHERE id = '${draft.id}';
    DELETE FROM changes WHERE entity_id = '${draft.id}';
    DELETE FROM media WHERE id = '${photo.id}';
    UPDATE change_counters SET value = ${counterAtBackup} WHERE org_id = '${worker.orgId}'`);

  await phone.sync();

  const { photos } = await onServer(draft.id);
  expect(await ok(worker.get(`/media/${photos[0].remoteKey}`))).toEqual(photo.bytes);
});

describe("a document", () => {
  async function listed() {
    const field = await inTheField();
    const bytes = pdfBytes();
    const document = await publishDocument(field.manager, { bytes });
    await field.phone.sync();
    return {
      ...field,
      bytes,
      document,
      open: () => fetchDocumentFile(field.phone.workspace, document),
    };
  }

  test("that was opened once opens offline", async () => {
    const { phone, bytes, open } = await listed();
    await open();
    phone.link.isOffline = true;
    expect(readFileSync(await open())).toEqual(bytes);
  });

  test("that was half downloaded is not marked as available offline", async () => {
    const { phone, open } = await listed();
    phone.link.when(to("/media"), drop);
    await expect(open()).rejects.toThrow();
    await expect(open()).rejects.toThrow();
    expect(await phone.read(listDocuments)).toMatchObject([{ fileName: null }]);
  });

  test("that is retired has its file removed from the phone", async () => {
    const { phone, manager, document, open } = await listed();
    const path = await open();
    await ok(manager.post(`/documents/${document.id}/retire`));
    await phone.sync();
    expect(existsSync(path)).toBe(false);
  });
});
