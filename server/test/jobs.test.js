import { expect, onTestFinished, test, vi } from "vitest";
import { server } from "./support/fileServer.js";
import { createOrganisation, newEmail, ok } from "./support/people.js";
import { listJobs, mailsTo } from "./support/server.js";

/** Sends an invitation, whose first try at mailing goes to `firstTry`. */
async function inviteWith(firstTry) {
  const { admin } = await createOrganisation(server);
  const sendMail = vi.spyOn(server.mailer, "sendMail").mockImplementationOnce(firstTry);
  onTestFinished(() => sendMail.mockRestore());
  return ok(admin.post("/invitations", { email: newEmail(), role: "worker" }));
}

test("an e-mail whose sender lost its database connection is sent by another worker", async () => {
  const invitation = await inviteWith(async () => {
    await server.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND state = 'idle in transaction'`);
    throw new Error("This worker died.");
  });
  await expect.poll(() => mailsTo(server, invitation)).toHaveLength(1);
});

test("an e-mail to an address that does not exist is not tried again", async () => {
  const unknown = Object.assign(new Error("No such user"), {
    command: "RCPT TO",
    responseCode: 550,
  });
  const invitation = await inviteWith(() => Promise.reject(unknown));
  await expect.poll(() => listJobs(server, "sendMail")).toEqual([]);
  expect(mailsTo(server, invitation)).toEqual([]);
});
