import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { ok, pulled } from "./support/people.js";
import { pdfBytes, publishDocument } from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

test("a worker can download a published document", async () => {
  const { worker, manager } = await createWorkplace(server);
  const bytes = pdfBytes();
  await publishDocument(manager, { bytes });
  const [document] = await pulled(worker, "document");
  expect(await ok(worker.get(`/media/${document.fileKey}`))).toEqual(bytes);
});

test("a retired document leaves the feed", async () => {
  const { worker, manager } = await createWorkplace(server);
  const { id } = await publishDocument(manager);
  await ok(manager.post(`/documents/${id}/retire`));
  expect(await pulled(worker, "document")).toEqual([]);
});

test("a retired document's file is no longer served to workers", async () => {
  const { worker, manager } = await createWorkplace(server);
  const { id, fileKey } = await publishDocument(manager);
  await ok(manager.post(`/documents/${id}/retire`));
  expect((await worker.get(`/media/${fileKey}`)).status).toBe(404);
});

test("a document that is sent twice is listed once", async () => {
  const { worker, manager } = await createWorkplace(server);
  await ok(manager.post("/documents", await publishDocument(manager)));
  expect(await pulled(worker, "document")).toHaveLength(1);
});

test("a document without its file is refused", async () => {
  const { manager } = await createWorkplace(server);
  const details = { ...(await publishDocument(manager)), id: randomUUID() };
  expect((await manager.post("/documents", details)).body.message).toBe(
    "Upload the document's file first.",
  );
});
