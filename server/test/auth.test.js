import { addTime, DAY, HOUR, MINUTE } from "@handrail/core/dates.js";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { callerOf, createOrganisation, newEmail, ok } from "./support/people.js";
import { mailsTo, startServerOn } from "./support/server.js";

const visitor = callerOf(server);
const verify = (body) => visitor.post("/auth/verify", body);
const inFuture = (milliseconds) => addTime(new Date().toISOString(), milliseconds);
const otherThan = (code) => (code === "000000" ? "111111" : "000000");

async function requestCode(email = newEmail()) {
  await ok(visitor.post("/auth/code", { email }));
  return { email, code: mailsTo(server, { email }).at(-1).text.match(/\d{6}/)[0] };
}

async function adminWithPassword(password = "correct horse") {
  const { admin } = await createOrganisation(server);
  await ok(admin.put("/auth/password", { password }));
  return { ...admin, password };
}

describe("a mailed code", () => {
  test("signs in a newcomer, who has no name or organisation yet", async () => {
    const { email, code } = await requestCode();
    const { body } = await verify({ email, code });
    expect(body).toMatchObject({ user: { email, name: "", orgId: null }, invitations: [] });
  });

  test("is accepted however the address is capitalised or spaced", async () => {
    const { email, code } = await requestCode();
    const { body } = await verify({ email: ` ${email.toUpperCase()} `, code });
    expect(body.user.email).toBe(email);
  });

  test("is accepted with a space in the middle", async () => {
    const { email, code } = await requestCode();
    const { status } = await verify({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });
    expect(status).toBe(200);
  });

  test("works once, even when it is sent twice at the same moment", async () => {
    const sent = await requestCode();
    const replies = await Promise.all([verify(sent), verify(sent)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401]);
  });

  test.each([
    [9, 200],
    [11, 401],
  ])("used after %i minutes gets %i", async (minutes, status) => {
    const sent = await requestCode();
    server.time = inFuture(minutes * MINUTE);
    expect((await verify(sent)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])("used after %i wrong tries gets %i", async (tries, status) => {
    const { email, code } = await requestCode();
    for (let count = 0; count < tries; count += 1) await verify({ email, code: otherThan(code) });
    expect((await verify({ email, code })).status).toBe(status);
  });

  test("that cannot be mailed is reported as such", async () => {
    server.isMailDown = true;
    const { body } = await visitor.post("/auth/code", { email: newEmail() });
    expect(body.code).toBe("mail_down");
  });

  test("is not sent to something that is no address", async () => {
    const { body } = await visitor.post("/auth/code", { email: "wanda at work" });
    expect(body.fields).toEqual({ email: "Enter a full e-mail address." });
  });
});

describe("a password", () => {
  test("signs its owner in", async () => {
    const { id, email, password } = await adminWithPassword();
    expect((await verify({ email, password })).body.user.id).toBe(id);
  });

  test("matches however its accents were composed", async () => {
    const { email } = await adminWithPassword("caf\u00e9 au lait");
    expect((await verify({ email, password: "cafe\u0301 au lait" })).status).toBe(200);
  });

  test("that is wrong gets the same reply as an unknown address", async () => {
    const { email } = await adminWithPassword();
    const known = await verify({ email, password: "wrong guess" });
    const unknown = await verify({ email: newEmail(), password: "wrong guess" });
    expect([known.status, known.body]).toEqual([401, unknown.body]);
  });

  test("that is replaced ends the user's other sessions", async () => {
    const admin = await adminWithPassword();
    const { refreshToken } = await ok(verify({ email: admin.email, password: admin.password }));
    await admin.put("/auth/password", { password: "battery staple" });
    expect((await visitor.post("/auth/refresh", { refreshToken })).status).toBe(401);
  });
});

describe("a session", () => {
  test("needs a refresh after an hour", async () => {
    const { accessToken } = await ok(verify(await requestCode()));
    server.time = inFuture(HOUR + MINUTE);
    expect((await callerOf(server, accessToken).get("/me")).status).toBe(401);
  });

  test("survives a refresh whose reply was lost", async () => {
    const { refreshToken } = await ok(verify(await requestCode()));
    await visitor.post("/auth/refresh", { refreshToken });
    const { accessToken } = await ok(visitor.post("/auth/refresh", { refreshToken }));
    expect((await callerOf(server, accessToken).get("/me")).status).toBe(200);
  });

  test("ends after 60 days without use", async () => {
    const { refreshToken } = await ok(verify(await requestCode()));
    server.time = inFuture(61 * DAY);
    expect((await visitor.post("/auth/refresh", { refreshToken })).status).toBe(401);
  });

  test("ends on sign-out", async () => {
    const { accessToken, refreshToken } = await ok(verify(await requestCode()));
    await visitor.post("/auth/sign-out", { refreshToken });
    expect((await callerOf(server, accessToken).get("/me")).status).toBe(401);
  });
});

test("no code, password or token is stored as it was given", async () => {
  const { email, password } = await adminWithPassword();
  const { accessToken, refreshToken } = await ok(verify({ email, password }));
  const { code } = await requestCode(email);

  const { rows } = await server.pool.query(
    "SELECT * FROM users JOIN sessions ON user_id = id JOIN sign_in_codes USING (email) WHERE email = $1",
    [email],
  );

  const stored = rows.flatMap(Object.values);
  expect(stored).toContain(email);
  expect(
    [password, accessToken, refreshToken, code].filter((each) => stored.includes(each)),
  ).toEqual([]);
});

describe("the rate limit", () => {
  test("refuses a ninth code for one address, also on another server process", async () => {
    const email = newEmail();
    const second = await startServerOn(server);
    for (let count = 0; count < 8; count += 1) await requestCode(email);

    const { body } = await callerOf(second).post("/auth/code", { email });
    await second.stop();

    expect(body.message).toBe("Too many tries. Try again in 15 minutes.");
  });

  test("refuses even the right password after 15 wrong ones", async () => {
    const { email, password } = await adminWithPassword();
    for (let count = 0; count < 15; count += 1) await verify({ email, password: "wrong guess" });
    expect((await verify({ email, password })).status).toBe(429);
  });

  test("refuses a client that has made 1,000 calls", async ({ onTestFinished }) => {
    await requestCode();
    await server.pool.query("UPDATE rate_limits SET points = 1000 WHERE key LIKE 'client:%'");
    onTestFinished(() => server.pool.query("DELETE FROM rate_limits"));
    expect((await visitor.post("/auth/code", { email: newEmail() })).status).toBe(429);
  });
});
