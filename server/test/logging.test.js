import { expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { callerOf, newEmail, ok } from "./support/people.js";
import { buildForm, personHurt, sendForm } from "./support/records.js";
import { mailsTo } from "./support/server.js";
import { createWorkplace } from "./support/workplace.js";

const logged = (texts) =>
  texts.filter((text) => new RegExp(`(?<!\\d)${text}(?!\\d)`).test(server.log.join("")));

test("a sign-in logs its route, but no code, token or address", async () => {
  const [visitor, email] = [callerOf(server), newEmail()];
  await ok(visitor.post("/auth/code", { email }));
  const [code] = mailsTo(server, { email })[0].text.match(/\d{6}/);
  const { accessToken, refreshToken } = await ok(visitor.post("/auth/verify", { email, code }));
  await ok(callerOf(server, accessToken).get("/me"));

  expect(logged(["/auth/verify", code, accessToken, refreshToken, email])).toEqual([
    "/auth/verify",
  ]);
});

test("a database error is logged without the row that caused it", async () => {
  const { worker, site, incidentTemplate: template } = await createWorkplace(server);
  await server.pool.query("ALTER TABLE forms ADD CONSTRAINT broken_on_purpose CHECK (notes = '')");

  await sendForm(
    worker,
    buildForm({ template, site, notes: "Crushed hand", people: [personHurt()] }),
  );

  expect(logged(["broken_on_purpose", "Crushed hand", "Tomas Vega"])).toEqual([
    "broken_on_purpose",
  ]);
});

test("a search's words are not logged", async () => {
  const { worker } = await createWorkplace(server);
  await ok(worker.get("/regulations?q=amputation"));
  await expect.poll(() => logged(["/regulations", "amputation"])).toEqual(["/regulations"]);
});
