import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { noticeTitles, ok, pulled } from "./support/people.js";
import { itemFor, moveAction, photoOn, raiseAction, sendItem, upload } from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

const photos = (count) => Array.from({ length: count }, () => photoOn(randomUUID(), "action"));

async function assigned(fields, details) {
  const place = await createWorkplace(server, details);
  const { worker, supervisor, site } = place;
  const action = await raiseAction(supervisor, { assignee: worker, site, ...fields });
  const queueMove = (move, person = worker) =>
    sendItem(person, itemFor("actionEvent", action.id, move));
  return { ...place, action, queueMove };
}

describe("a new action", () => {
  test("gives its assignee a notice", async () => {
    const { worker } = await assigned();
    expect(await noticeTitles(worker)).toEqual(["Sunil Rao assigned you an action"]);
  });

  test("is seen by every colleague", async () => {
    const { organisation, action } = await assigned();
    const colleague = await organisation.add("worker");
    expect((await ok(colleague.get("/actions"))).items).toMatchObject([{ id: action.id }]);
  });

  test("shows its photo to every colleague", async () => {
    const [photo] = photos(1);
    const { worker, supervisor } = await assigned({ photos: [photo] });
    const { remoteKey } = await ok(upload(supervisor, photo.id));
    expect((await worker.get(`/media/${remoteKey}`)).status).toBe(200);
  });

  test("is accepted for an assignee who was deactivated meanwhile", async () => {
    const { admin, worker, supervisor, site } = await createWorkplace(server);
    await ok(admin.patch(`/users/${worker.id}`, { active: false }));
    expect((await raiseAction(supervisor, { assignee: worker, site })).status).toBe("open");
  });
});

test.each([
  ["the last minute of its due date", "2027-03-17T10:59:00.000Z", 0],
  ["the first minute after", "2027-03-17T11:00:00.000Z", 1],
])("in Auckland, in %s, the overdue count is right", async (_moment, now, count) => {
  const { worker } = await assigned({ dueDate: "2027-03-17" }, { timeZone: "Pacific/Auckland" });
  server.time = now;
  expect(await ok(worker.get("/actions/count?overdue=true"))).toEqual({ count });
});

describe("a move", () => {
  test("is recorded at each step from open to verified", async () => {
    const { worker, supervisor, action } = await assigned();
    await ok(moveAction(worker, action, "in_progress"));
    await ok(moveAction(worker, action, "done"));
    const { history } = await ok(moveAction(supervisor, action, "verified"));
    expect(history.map((event) => event.toStatus)).toEqual([
      "open",
      "in_progress",
      "done",
      "verified",
    ]);
  });

  test("to done is only for the assignee", async () => {
    const { manager, action } = await assigned();
    expect((await moveAction(manager, action, "done")).status).toBe(403);
  });

  test("to verified is not for a worker who is only the assignee", async () => {
    const { worker, action } = await assigned();
    await ok(moveAction(worker, action, "done"));
    expect((await moveAction(worker, action, "verified")).status).toBe(403);
  });

  test("to verified is refused before the action is done", async () => {
    const { supervisor, action } = await assigned();
    expect((await moveAction(supervisor, action, "verified")).body.message).toBe(
      "This action is now open.",
    );
  });

  test("that reopens needs a comment", async () => {
    const { worker, supervisor, action } = await assigned();
    await ok(moveAction(worker, action, "done"));
    const { body } = await moveAction(supervisor, action, "open", { comment: " " });
    expect(body.fields).toEqual({ comment: "Say why it is being reopened." });
  });

  test("that is sent twice is recorded once", async () => {
    const { worker, action } = await assigned();
    const id = randomUUID();
    await ok(moveAction(worker, action, "done", { id }));
    expect((await ok(moveAction(worker, action, "done", { id }))).history).toHaveLength(2);
  });
});

describe("a move from an outbox", () => {
  test("that no longer fits keeps its comment but changes no status", async () => {
    const { supervisor, manager, action, queueMove } = await assigned();
    await ok(supervisor.patch(`/actions/${action.id}`, { assigneeId: manager.id }));
    const { record } = await ok(queueMove({ toStatus: "done", comment: "Welded it" }));
    expect([record.status, record.history.at(-1).comment]).toEqual(["open", "Welded it"]);
  });

  test("goes through without the photo that is one too many", async () => {
    const { queueMove } = await assigned({ photos: photos(4) });
    const [fifth, sixth] = photos(2);
    const { record } = await ok(queueMove({ toStatus: "done", photos: [fifth, sixth] }));
    expect(record.history.at(-1)).toMatchObject({
      toStatus: "done",
      photos: [{ id: fifth.id }],
      refusedPhotoIds: [sixth.id],
    });
  });

  test("is refused from someone who never was the assignee", async () => {
    const { manager, queueMove } = await assigned();
    expect((await queueMove({ toStatus: "done" }, manager)).status).toBe(403);
  });

  test("cannot verify", async () => {
    const { supervisor, queueMove } = await assigned();
    await ok(queueMove({ toStatus: "done" }));
    expect((await queueMove({ toStatus: "verified" }, supervisor)).status).toBe(422);
  });
});

describe("reassigning", () => {
  test("takes the action off the former assignee's phone", async () => {
    const { worker, supervisor, manager, action } = await assigned();
    await ok(supervisor.patch(`/actions/${action.id}`, { assigneeId: manager.id }));
    expect(await pulled(worker, "action")).toEqual([]);
  });

  test("tells the new assignee", async () => {
    const { supervisor, manager, action } = await assigned();
    await ok(supervisor.patch(`/actions/${action.id}`, { assigneeId: manager.id }));
    expect(await noticeTitles(manager)).toEqual(["Sunil Rao assigned you an action"]);
  });

  test("does not let the assignee move their own due date", async () => {
    const { worker, action } = await assigned();
    expect((await worker.patch(`/actions/${action.id}`, { dueDate: "2099-12-31" })).status).toBe(
      403,
    );
  });
});

test("a cursor with an impossible due date is refused", async () => {
  const { worker, action } = await assigned();
  expect((await worker.get(`/actions?cursor=0000-01-01_${action.id}`)).status).toBe(400);
});
