import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { noticeTitles, ok } from "./support/people.js";
import { decide, FAILING, photoOn } from "./support/records.js";
import { listJobs, mailsTo, runWaitingJobs } from "./support/server.js";
import { createWorkplace } from "./support/workplace.js";

test("a sign-off is recorded under its reviewer's name", async () => {
  const { supervisor, inspect } = await createWorkplace(server);
  const { body } = await decide(supervisor, await inspect(), "signed_off");
  expect(body).toMatchObject({
    status: "signed_off",
    history: [{ type: "submitted" }, { type: "signed_off", userName: "Sunil Rao" }],
  });
});

test.each(["signed_off", "returned"])(
  "an admin cannot mark their own form %s",
  async (decision) => {
    const { admin, inspect } = await createWorkplace(server);
    expect((await decide(admin, await inspect({ by: admin }), decision)).status).toBe(403);
  },
);

test("a return whose comment is only spaces is refused", async () => {
  const { supervisor, inspect } = await createWorkplace(server);
  const { body } = await decide(supervisor, await inspect(), "returned", { comment: "  \n " });
  expect(body.fields).toEqual({ comment: "Say what needs to change." });
});

test("the first decision stands", async () => {
  const { supervisor, manager, inspect } = await createWorkplace(server);
  const form = await inspect();
  await ok(decide(supervisor, form, "returned"));
  const { body } = await decide(manager, form, "signed_off");
  expect(body.message).toBe("Sunil Rao has already returned this form.");
});

test("a decision that is sent twice is recorded once", async () => {
  const { supervisor, inspect } = await createWorkplace(server);
  const [form, id] = [await inspect(), randomUUID()];
  await ok(decide(supervisor, form, "signed_off", { id }));
  const { history } = await ok(decide(supervisor, form, "signed_off", { id }));
  expect(history).toHaveLength(2);
});

test("a decision that takes the id of another history entry is refused", async () => {
  const { supervisor, inspect } = await createWorkplace(server);
  const form = await inspect();
  const [{ id }] = form.history;
  expect((await decide(supervisor, form, "signed_off", { id })).status).toBe(409);
});

describe("a Fail that was returned and came back as a Pass", () => {
  async function resubmitted() {
    const place = await createWorkplace(server);
    const first = await place.inspect({ values: FAILING });
    await ok(decide(place.supervisor, first, "returned"));
    return { ...place, first, second: await place.inspect({ id: first.id, baseRevision: 1 }) };
  }

  test("shows as such in the history", async () => {
    const { second } = await resubmitted();
    expect(second.history).toMatchObject([
      { type: "submitted", revision: 1, score: 75, passed: false },
      { type: "returned", comment: "Check bay 2 again." },
      { type: "submitted", revision: 2, score: 100, passed: true },
    ]);
  });

  test("keeps the first submission's answers", async () => {
    const { supervisor, first } = await resubmitted();
    const { answers } = await ok(supervisor.get(`/forms/${first.id}/submissions/1`));
    expect(answers.map((answer) => answer.value)).toEqual(FAILING);
  });

  test("still counts from its first submission", async () => {
    const { first, second } = await resubmitted();
    expect(second.countedAt).toBe(first.countedAt);
  });

  test("cannot be signed off by someone who read only the first submission", async () => {
    const { manager, first } = await resubmitted();
    expect((await decide(manager, first, "signed_off")).status).toBe(409);
  });
});

describe("signing off with photos still to come", () => {
  async function awaitingPhotos() {
    const { supervisor, inspect } = await createWorkplace(server);
    const id = randomUUID();
    return { supervisor, form: await inspect({ id, photos: [photoOn(id), photoOn(id)] }) };
  }

  test("takes a confirmation", async () => {
    const { supervisor, form } = await awaitingPhotos();
    expect((await decide(supervisor, form, "signed_off")).body.message).toBe(
      "2 photos still to come.",
    );
  });

  test("is recorded in the history", async () => {
    const { supervisor, form } = await awaitingPhotos();
    const { body } = await decide(supervisor, form, "signed_off", { withoutPhotos: true });
    expect(body.history.at(-1).photosMissing).toBe(2);
  });
});

test("the author gets a notice of a return", async () => {
  const { worker, supervisor, inspect } = await createWorkplace(server);
  await decide(supervisor, await inspect(), "returned");
  expect(await noticeTitles(worker)).toEqual(["Returned: inspection at North Yard"]);
});

test("a notice's e-mail is sent once the mail server is back", async () => {
  const { worker, supervisor, inspect } = await createWorkplace(server);
  server.isMailDown = true;
  await ok(decide(supervisor, await inspect(), "signed_off"));
  await expect
    .poll(async () => (await listJobs(server, "sendMail")).at(-1).last_error)
    .toMatch(/down/);

  server.isMailDown = false;
  await runWaitingJobs(server);

  await expect
    .poll(() => mailsTo(server, worker).map((mail) => mail.subject))
    .toContain("Signed off: inspection at North Yard");
});
