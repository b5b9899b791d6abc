import { randomUUID } from "node:crypto";
import { LIMITS } from "@handrail/core/limits.js";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import {
  check,
  jpegBytes,
  pdfBytes,
  photoOn,
  publishTemplate,
  sendForm,
  upload,
} from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const stroke = (points) => ({
  shape: "freehand",
  color: "yellow",
  points: many(points, () => ({ x: 0.1234, y: 0.5678 })),
});
const annotated = (id, annotations) => ({ ...photoOn(id), annotations });

/** Announces a body of `bytes` without sending it. */
const announceUpload = (person, bytes) =>
  person.post("/media").type("multipart/form-data; boundary=edge").set("Content-Length", bytes);

describe("past a limit, the refusal names it", () => {
  const id = randomUUID();

  test.each([
    ["Use at most 2,000 characters. This has 2,001.", { notes: "🙂".repeat(2001) }],
    ["Use at most 10 photos.", { photos: many(11, () => photoOn(id)) }],
    [
      "Use at most 200 shapes.",
      {
        photos: [
          annotated(
            id,
            many(201, () => stroke(2)),
          ),
        ],
      },
    ],
    ["Use at most 200 points.", { photos: [annotated(id, [stroke(201)])] }],
    ["This request is too large. The limit is 20 MB.", { notes: "x".repeat(LIMITS.requestBytes) }],
  ])("a form: %s", async (message, fields) => {
    const { worker, inspection } = await createWorkplace(server);
    expect((await sendForm(worker, inspection({ id, ...fields }))).body.message).toContain(message);
  });

  test.each([
    ["Use at most 500 questions.", many(501, (index) => check(`Question ${index}`, 1))],
    ["Use at most 50 options.", [{ text: "Which?", type: "choice", options: many(51, String) }]],
  ])("a template: %s", async (message, questions) => {
    const { admin, template } = await createWorkplace(server);
    expect((await admin.post("/templates", { ...template, questions })).body.message).toContain(
      message,
    );
  });

  test("a page of 201 rows", async () => {
    const { manager } = await createWorkplace(server);
    expect((await manager.get("/forms?limit=201")).body.fields).toEqual({
      limit: "Enter a whole number from 1 to 200.",
    });
  });

  test("a photo one byte over 5 MB", async () => {
    const { worker } = await createWorkplace(server);
    const { body } = await upload(worker, randomUUID(), jpegBytes(LIMITS.photoBytes + 1));
    expect(body.message).toBe("This photo is too large. The limit is 5 MB.");
  });

  test("a manager's photo over 5 MB, although their documents may be larger", async () => {
    const { manager, inspect } = await createWorkplace(server);
    const photo = photoOn(randomUUID());
    await inspect({ by: manager, id: photo.parentId, photos: [photo] });
    const { body } = await upload(manager, photo.id, jpegBytes(LIMITS.photoBytes + 1));
    expect(body.message).toBe("This photo is too large. The limit is 5 MB.");
  });

  test("a document over 50 MB, before its body is sent", async () => {
    const { manager } = await createWorkplace(server);
    const { body } = await announceUpload(manager, 2 * LIMITS.documentBytes);
    expect(body.message).toBe("This document is too large. The limit is 50 MB.");
  });
});

describe("at its limit, the server accepts", () => {
  test("a photo", async () => {
    const { worker } = await createWorkplace(server);
    expect((await upload(worker, randomUUID(), jpegBytes(LIMITS.photoBytes))).status).toBe(201);
  });

  test("a document", async () => {
    const { manager } = await createWorkplace(server);
    expect((await upload(manager, randomUUID(), pdfBytes(LIMITS.documentBytes))).status).toBe(201);
  });

  test("the largest form that a phone lets through", async () => {
    const { organisation, worker, inspection } = await createWorkplace(server);
    const questions = many(500, (index) => ({ text: `Question ${index}`, type: "text" }));
    const template = await publishTemplate(organisation, { scored: false, questions });
    const longest = "🙂".repeat(2000);
    const form = inspection({
      template,
      values: many(500, () => longest),
      notes: longest,
      locationText: longest,
    });
    form.answers = form.answers.map((answer) => ({ ...answer, note: longest }));
    form.photos = many(10, () =>
      annotated(
        form.id,
        many(200, () => stroke(200)),
      ),
    );

    expect((await sendForm(worker, form)).status).toBe(200);
  });
});

test("a call without a body may still say that it is JSON", async () => {
  const { admin, template } = await createWorkplace(server);
  expect((await admin.post(`/templates/${template.id}/publish`).type("json")).status).toBe(200);
});

test("a body that is not JSON gets an error in the usual shape", async () => {
  const { worker } = await createWorkplace(server);
  const { status, body } = await worker.post("/sync/outbox").type("json").send("{oops");
  expect([status, body.code]).toEqual([400, "unreadable"]);
});
