import { MINUTE } from "@handrail/core/dates.js";
import { describe, expect, test, vi } from "vitest";
import { callerOf, ok } from "../../../server/test/support/people.js";
import { fetchAccount } from "../../api/account.js";
import { loseReply, to } from "../support/link.js";
import { inTheField, server } from "./field.js";

const expireAccessToken = (person) =>
  server.pool.query("UPDATE sessions SET access_expires_at = '2000-01-01' WHERE user_id = $1", [
    person.id,
  ]);

test("five calls that get 401 together share one refresh", async () => {
  const { phone, worker } = await inTheField();
  await expireAccessToken(worker);
  await Promise.all(Array.from({ length: 5 }, () => fetchAccount(phone.workspace.api)));
  expect(phone.link.requests.filter(to("/auth/refresh"))).toHaveLength(1);
});

test("a lost reply to a refresh signs nobody out", async () => {
  const { phone, worker, yardCheck, arrivedIds } = await inTheField();
  await expireAccessToken(worker);
  phone.link.when(to("/auth/refresh"), loseReply);
  const id = await phone.submit(yardCheck);
  phone.link.heal();
  await phone.sync();
  expect(await arrivedIds()).toEqual([id]);
});

test("a token store that throws once signs nobody out", async () => {
  const { phone, worker } = await inTheField();
  vi.spyOn(phone.secrets, "get").mockRejectedValueOnce(new Error("The keychain is locked."));
  await expect(phone.launch()).rejects.toThrow("locked");
  expect((await phone.runtime.session.load()).user.id).toBe(worker.id);
});

describe("a sign-in that has expired", () => {
  async function expired() {
    const field = await inTheField();
    await ok(field.worker.put("/auth/password", { password: "correct horse" }));
    await server.pool.query("DELETE FROM sessions WHERE user_id = $1", [field.worker.id]);
    return { ...field, id: await field.phone.submit(field.yardCheck) };
  }

  test("pauses sync", async () => {
    const { phone } = await expired();
    const before = phone.link.requests.length;
    await phone.pass(MINUTE);
    expect(phone.link.requests).toHaveLength(before);
  });

  test("keeps the work, which is sent after signing in again", async () => {
    const { phone, worker, id, arrivedIds } = await expired();
    const tokens = await ok(
      callerOf(server).post("/auth/verify", { email: worker.email, password: "correct horse" }),
    );
    await phone.signIn({ ...worker, ...tokens });
    await phone.sync();
    expect(await arrivedIds()).toEqual([id]);
  });
});

describe("when A queues a report and signs out, and B signs in", () => {
  async function handedOver() {
    const field = await inTheField();
    const { phone, organisation, incident } = field;
    phone.link.isOffline = true;
    const id = await phone.submit(incident);
    await phone.runtime.session.clear();
    phone.link.isOffline = false;
    await phone.signIn(await organisation.add("worker", "Ben Adler"));
    await phone.sync();
    await phone.pass(MINUTE);
    return { ...field, id };
  }

  test("B cannot see it", async () => {
    const { phone, id } = await handedOver();
    expect(await phone.form(id)).toBeNull();
  });

  test("it is not sent while B is signed in", async () => {
    const { arrivedIds } = await handedOver();
    expect(await arrivedIds()).toEqual([]);
  });

  test("it arrives as A's when A returns", async () => {
    const { phone, worker, id, onServer } = await handedOver();
    await phone.signIn(worker);
    await phone.sync();
    expect((await onServer(id)).authorName).toBe("Wanda Reyes");
  });
});

describe("a deactivated user's report", () => {
  async function refused() {
    const field = await inTheField();
    const setActive = (active) => ok(field.admin.patch(`/users/${field.worker.id}`, { active }));
    await setActive(false);
    return { ...field, setActive, id: await field.phone.submit(field.incident) };
  }

  test("is kept, and says to tell a supervisor", async () => {
    const { phone } = await refused();
    expect(await phone.outbox()).toMatchObject([
      { state: "failed", lastError: expect.stringContaining("Tell your supervisor") },
    ]);
  });

  test("is sent by itself after reactivation", async () => {
    const { phone, id, setActive, arrivedIds } = await refused();
    await setActive(true);
    await phone.sync();
    expect(await arrivedIds()).toEqual([id]);
  });
});
