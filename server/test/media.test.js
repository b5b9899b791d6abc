import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { ok } from "./support/people.js";
import { decide, jpegBytes, pdfBytes, photoOn, upload } from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

async function formWithPhoto(fields) {
  const place = await createWorkplace(server);
  const photo = photoOn(randomUUID());
  const form = await place.inspect({ id: photo.parentId, photos: [photo], ...fields });
  return { ...place, form, photo };
}

async function countFiles() {
  const entries = await readdir(server.mediaDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

describe("a photo", () => {
  test("reaches a reviewer byte for byte", async () => {
    const { worker, supervisor, photo } = await formWithPhoto();
    const bytes = jpegBytes(300_000);
    const { remoteKey } = await ok(upload(worker, photo.id, bytes));
    const { body, type } = await supervisor.get(`/media/${remoteKey}`);
    expect([type, body.equals(bytes)]).toEqual(["image/jpeg", true]);
  });

  test("is hidden from another worker", async () => {
    const { worker, organisation, photo } = await formWithPhoto();
    const { remoteKey } = await ok(upload(worker, photo.id));
    const colleague = await organisation.add("worker");
    expect((await colleague.get(`/media/${remoteKey}`)).status).toBe(404);
  });

  test("on a draft is hidden from an admin", async () => {
    const { worker, admin, photo } = await formWithPhoto({ status: "draft" });
    const { remoteKey } = await ok(upload(worker, photo.id));
    expect((await admin.get(`/media/${remoteKey}`)).status).toBe(404);
  });

  test("cannot be reached by naming its id in one's own form", async () => {
    const { worker, organisation, photo, inspect } = await formWithPhoto();
    const { remoteKey } = await ok(upload(worker, photo.id));
    const [colleague, id] = [await organisation.add("worker"), randomUUID()];
    await inspect({ by: colleague, id, photos: [{ ...photo, parentId: id }] });
    expect((await colleague.get(`/media/${remoteKey}`)).status).toBe(404);
  });

  test("cannot be supplied by anyone but its author", async () => {
    const { supervisor, form, photo } = await formWithPhoto();
    await upload(supervisor, photo.id);
    const { photos } = await ok(supervisor.get(`/forms/${form.id}`));
    expect(photos).toMatchObject([{ uploadState: "pending", remoteKey: null }]);
  });

  test("is not replaced by a second upload", async () => {
    const { worker, photo } = await formWithPhoto();
    const first = jpegBytes();
    await ok(upload(worker, photo.id, first));
    const { remoteKey } = await ok(upload(worker, photo.id, jpegBytes()));
    expect(await ok(worker.get(`/media/${remoteKey}`))).toEqual(first);
  });

  test("that is uploaded eight times at once is stored once", async () => {
    const { worker, photo } = await formWithPhoto();
    const before = await countFiles();
    await Promise.all(Array.from({ length: 8 }, () => ok(upload(worker, photo.id))));
    expect(await countFiles()).toBe(before + 1);
  });

  test("is accepted after its form was signed off", async () => {
    const { worker, supervisor, form, photo } = await formWithPhoto();
    await ok(decide(supervisor, form, "signed_off", { withoutPhotos: true }));
    const { remoteKey } = await ok(upload(worker, photo.id));
    expect((await ok(supervisor.get(`/forms/${form.id}`))).photos).toMatchObject([{ remoteKey }]);
  });

  test("removed from a returned form stays in the earlier submission", async () => {
    const { worker, supervisor, form, photo, inspect } = await formWithPhoto();
    await ok(decide(supervisor, form, "returned"));
    await inspect({ id: form.id, baseRevision: 1, photos: [] });
    const { remoteKey } = await ok(upload(worker, photo.id));
    const { photos } = await ok(supervisor.get(`/forms/${form.id}/submissions/1`));
    expect(photos).toMatchObject([{ id: photo.id, remoteKey }]);
  });
});

describe("an upload", () => {
  test.each([
    ["a web page", Buffer.from("<html><script>alert(1)</script>")],
    ["an empty file", Buffer.alloc(0)],
    ["a PDF", pdfBytes()],
  ])("of %s named upload.jpg is refused as a photo", async (_name, bytes) => {
    const { worker, photo } = await formWithPhoto();
    const { body } = await upload(worker, photo.id, bytes);
    expect(body.message).toBe("This file is not a JPEG, PNG or WebP image.");
  });

  test.each([
    ["the wrong type", randomUUID(), pdfBytes()],
    ["a bad id", "../../etc", jpegBytes()],
  ])("with %s leaves no file behind", async (_name, id, bytes) => {
    const { worker } = await createWorkplace(server);
    const before = await countFiles();
    await upload(worker, id, bytes);
    await expect.poll(countFiles).toBe(before);
  });

  test("that is cut off halfway leaves no file behind", async () => {
    const { worker } = await createWorkplace(server);
    const before = await countFiles();
    const headers = {
      authorization: `Bearer ${worker.accessToken}`,
      "content-type": "multipart/form-data; boundary=edge",
    };
    const sending = request(`${server.url}/media`, { method: "POST", headers }).on(
      "error",
      () => {},
    );
    sending.write(`--edge\r\nContent-Disposition: form-data; name="id"\r\n\r\n${randomUUID()}\r\n`);
    sending.write(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
    );
    sending.write(jpegBytes(100_000));
    await expect.poll(countFiles).toBe(before + 1);

    sending.destroy();

    await expect.poll(countFiles).toBe(before);
  });

  test("without a file says so", async () => {
    const { worker } = await createWorkplace(server);
    const { body } = await worker.post("/media").field("id", randomUUID());
    expect(body.fields).toEqual({ file: "Attach the file." });
  });
});
