import { describe, expect, test } from "vitest";
import { ListenerService } from "../src/changes/listener.service.js";
import { server } from "./support/fileServer.js";
import { callerOf, ok, pulled } from "./support/people.js";
import { decide } from "./support/records.js";
import { startServerOn } from "./support/server.js";
import { createWorkplace } from "./support/workplace.js";

/** Opens a long poll, and resolves once the server is listening on its behalf. */
async function startWaiting(person, on = server) {
  const { cursor } = await ok(person.get("/changes"));
  const reply = callerOf(on, person.accessToken)
    .get(`/changes?since=${cursor}&wait=30`)
    .timeout(20_000)
    .then();
  const { events } = on.app.get(ListenerService);
  await expect.poll(() => events.listenerCount(`${person.orgId} ${person.id}`)).toBe(1);
  return { cursor, reply };
}

test("a manager's feed holds nobody else's forms", async () => {
  const { manager, inspect } = await createWorkplace(server);
  await inspect();
  const own = await inspect({ by: manager });
  expect((await pulled(manager, "form")).map((form) => form.id)).toEqual([own.id]);
});

test("a cursor gives only what changed after it", async () => {
  const { worker, organisation } = await createWorkplace(server);
  const { cursor } = await ok(worker.get("/changes"));
  const site = await organisation.addSite("South Dock");
  const { changes } = await ok(worker.get(`/changes?since=${cursor}`));
  expect(changes).toMatchObject([{ entity: "site", entityId: site.id, record: site }]);
});

test("a cursor beyond the counter starts again from the beginning", async () => {
  const { worker } = await createWorkplace(server);
  const first = await ok(worker.get("/changes"));
  expect(await ok(worker.get("/changes?since=999999"))).toEqual({ ...first, restarted: true });
});

test("a cursor from before a restore starts again, even once the counter has passed it", async () => {
  const { worker, inspect } = await createWorkplace(server);
  const { cursor, epoch } = await ok(worker.get("/changes"));
  await server.pool.query("UPDATE change_counters SET epoch = DEFAULT");
  await inspect();
  expect((await ok(worker.get(`/changes?since=${cursor}&epoch=${epoch}`))).restarted).toBe(true);
});

test("a record's number rises with every write", async () => {
  const { worker, supervisor, inspect } = await createWorkplace(server);
  const submitted = await inspect();
  await ok(decide(supervisor, submitted, "signed_off"));
  const [signedOff] = await pulled(worker, "form");
  expect(signedOff.changeNumber).toBeGreaterThan(submitted.changeNumber);
});

test("a reader that follows 16 writers misses none of their forms", async () => {
  const { worker, inspect } = await createWorkplace(server);
  const seen = new Set();
  let isWriting = true;
  const writeTen = async () => {
    for (let count = 0; count < 10; count += 1) await inspect();
  };
  const writing = Promise.all(Array.from({ length: 16 }, writeTen)).finally(
    () => (isWriting = false),
  );

  let page = { cursor: 0 };
  let mayBeMore = true;
  while (mayBeMore) {
    const wasWriting = isWriting;
    page = await ok(worker.get(`/changes?since=${page.cursor}`));
    page.changes
      .filter((each) => each.entity === "form")
      .forEach((each) => seen.add(each.entityId));
    mayBeMore = wasWriting || page.hasMore;
  }
  await writing;

  expect(seen.size).toBe(160);
});

describe("a waiting poll", () => {
  test("of a manager is woken by a submission on another server process", async ({
    onTestFinished,
  }) => {
    const { manager, inspect } = await createWorkplace(server);
    const second = await startServerOn(server);
    onTestFinished(second.stop);
    const { cursor, reply } = await startWaiting(manager, second);
    await inspect();
    expect((await reply).body.cursor).toBeGreaterThan(cursor);
  });

  test("of a worker sleeps through a colleague's submission", async () => {
    const { worker, manager, organisation, inspect } = await createWorkplace(server);
    const { reply } = await startWaiting(worker);
    await inspect({ by: manager });
    await organisation.addSite("South Dock");
    expect((await reply).body.changes).toMatchObject([{ entity: "site" }]);
  });

  test("is refused when its user is deactivated meanwhile", async () => {
    const { admin, worker } = await createWorkplace(server);
    const { reply } = await startWaiting(worker);
    await admin.patch(`/users/${worker.id}`, { active: false });
    expect((await reply).body.code).toBe("deactivated");
  });

  test("is woken by a change made while the server had lost its LISTEN connection", async () => {
    const { worker, organisation } = await createWorkplace(server);
    const { reply } = await startWaiting(worker);
    await server.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query = 'LISTEN changes'`);
    await organisation.addSite("South Dock");
    expect((await reply).body.changes).toMatchObject([{ entity: "site" }]);
  });
});
