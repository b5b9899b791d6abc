import { execSync, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { callerOf, newEmail, ok } from "../../server/test/support/people.js";
import {
  itemFor,
  jpegBytes,
  photoOn,
  sendItem,
  upload,
} from "../../server/test/support/records.js";
import { createScratch } from "../../server/test/support/scratch.js";
import { createWorkplace } from "../../server/test/support/workplace.js";
import { startReleaseServer } from "../support/releaseServer.js";
import { startSmtp } from "../support/smtp.js";

beforeAll(() => {
  execSync("npm run build");
});

/** Two processes that start together on one empty database and one media folder. */
async function deploy() {
  const [scratch, smtp] = [await createScratch(), await startSmtp()];
  const settings = { ...scratch, smtpUrl: smtp.smtpUrl };
  const [first, second] = await Promise.all([
    startReleaseServer(settings),
    startReleaseServer(settings),
  ]);
  onTestFinished(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await Promise.all([smtp.stop(), scratch.remove()]);
  });
  return { first, second, smtp, ...(await createWorkplace(first)) };
}

/** Sends 120 forms from 8 phones, and lets `disaster` strike once 40 have been confirmed. */
async function sendThrough(disaster, { worker, inspection }) {
  const items = Array.from({ length: 120 }, () => inspection()).map((form) =>
    itemFor("form", form.id, form),
  );
  const unsent = [...items];
  const confirmed = [];
  async function sendFromOnePhone() {
    for (let item = unsent.pop(); item; item = unsent.pop()) {
      const reply = await sendItem(worker, item).catch(() => null);
      if (reply?.status === 200 && confirmed.push(item.entityId) === 40) await disaster();
    }
  }
  await Promise.all(Array.from({ length: 8 }, sendFromOnePhone));
  return { items, confirmed };
}

async function submittedIds({ pool }) {
  const { rows } = await pool.query("SELECT form_id FROM form_events WHERE type = 'submitted'");
  return rows.map((row) => row.form_id);
}

test("the server refuses to start without a setting, and names it", () => {
  const env = {
    DATABASE_URL: "postgres://127.0.0.1/unused",
    MAIL_FROM: "a@example.test",
    MEDIA_DIR: "media",
  };
  const { status, stderr } = spawnSync(process.execPath, ["server/dist/main.js"], {
    env,
    encoding: "utf8",
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining("SMTP_URL is missing")]);
});

describe("over real SMTP", () => {
  test("a code that one process mailed signs in on the other", async () => {
    const { first, second, smtp } = await deploy();
    const email = newEmail();
    await ok(callerOf(first).post("/auth/code", { email }));
    const [, code] = smtp.messages
      .find(({ to }) => to.includes(email))
      .raw.match(/Your code is (\d{6})/);
    expect((await callerOf(second).post("/auth/verify", { email, code })).status).toBe(200);
  });

  test("a line break in a site's name adds no header to a notice", async () => {
    const { smtp, admin, site, report } = await deploy();
    await ok(admin.patch(`/sites/${site.id}`, { name: "Yard\r\nX-Injected: yes" }));
    await report({ severity: "high" });
    const urgentMail = () => smtp.messages.find(({ raw }) => raw.includes("Subject: Urgent"));
    await expect.poll(urgentMail).toBeDefined();
    expect(urgentMail().raw.split("\r\n\r\n")[0]).not.toMatch(/^X-Injected/m);
  });
});

test("a photo that one process took in is served by the other", async () => {
  const { second, worker, manager, inspect } = await deploy();
  const [photo, bytes] = [photoOn(randomUUID()), jpegBytes()];
  await inspect({ id: photo.parentId, photos: [photo] });
  const { remoteKey } = await ok(upload(worker, photo.id, bytes));
  expect(await ok(callerOf(second, manager.accessToken).get(`/media/${remoteKey}`))).toEqual(bytes);
});

describe("when one process is killed under load", () => {
  test("every form that it confirmed is stored", async () => {
    const place = await deploy();
    const { confirmed } = await sendThrough(() => place.first.stop("SIGKILL"), place);
    expect(await submittedIds(place.second)).toEqual(expect.arrayContaining(confirmed));
  });

  test("resending everything to the other stores each form once", async () => {
    const place = await deploy();
    const { items } = await sendThrough(() => place.first.stop("SIGKILL"), place);
    for (const item of items)
      await ok(sendItem(callerOf(place.second, place.worker.accessToken), item));
    expect(await submittedIds(place.second)).toHaveLength(items.length);
  });
});

test("when PostgreSQL drops every connection under load, the same process goes on to store each form once", async () => {
  const place = await deploy();
  const dropConnections = () =>
    place.first.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name <> 'test'`);

  const { items } = await sendThrough(dropConnections, place);
  for (const item of items) await ok(sendItem(place.worker, item));

  expect(await submittedIds(place.first)).toHaveLength(items.length);
});
