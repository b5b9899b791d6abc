// Demo data goes in through the API, as it would from phones, with the server's clock wound back.
import { randomUUID } from "node:crypto";
import { addDays } from "@handrail/core/dates.js";
import { create } from "axios";
import { PDFDocument } from "pdf-lib";
import { createServer } from "@handrail/server/src/createServer.js";
import { Database } from "@handrail/server/src/database/database.js";
import { DOCUMENTS, ORGANISATION, OTHER_WORKERS, SITES } from "./content.js";
import { playHistory } from "./history.js";
import { LOGINS, PASSWORD } from "./logins.js";

async function signIn({ url, mails }, { email, name }) {
  const api = create({ baseURL: url, proxy: false });
  api.interceptors.response.use((reply) => reply.data);
  await api.post("/auth/code", { email });
  const [code] = mails.findLast((mail) => mail.subject.includes("code")).text.match(/\d{6}/);
  const { accessToken, user } = await api.post("/auth/verify", { email, code });
  api.defaults.headers.Authorization = `Bearer ${accessToken}`;
  await api.patch("/me", { name });
  return { id: user.id, api };
}

async function createCast(server) {
  const admin = await signIn(server, LOGINS.admin);
  const [firstSite, ...otherSites] = SITES;
  const { site } = await admin.api.post("/organisations", { ...ORGANISATION, site: firstSite });
  const sites = [{ ...firstSite, ...site }];
  for (const other of otherSites)
    sites.push({ ...other, ...(await admin.api.post("/sites", other)) });

  async function hire(details) {
    const invitation = await admin.api.post("/invitations", details);
    const person = await signIn(server, details);
    await person.api.post(`/invitations/${invitation.id}/accept`);
    return person;
  }
  const [supervisor, manager] = [await hire(LOGINS.supervisor), await hire(LOGINS.manager)];
  const workers = [];
  for (const details of [LOGINS.worker, ...OTHER_WORKERS]) workers.push(await hire(details));
  for (const { api } of [admin, supervisor, manager, workers[0]]) {
    await api.put("/auth/password", { password: PASSWORD });
  }
  return { sites, supervisor, manager, workers };
}

async function uploadDocument({ api }, { steps, reviewInDays, ...details }) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(details.title, { x: 60, y: 760, size: 28 });
  page.drawText(steps.map((step, index) => `${index + 1}. ${step}`).join("\n"), {
    x: 60,
    y: 700,
    size: 18,
    lineHeight: 32,
  });

  const id = randomUUID();
  const body = new FormData();
  body.append("id", id);
  body.append("file", new Blob([await pdf.save()]), "document.pdf");
  await api.post("/media", body);
  await api.post("/documents", {
    ...details,
    id,
    reviewDate: addDays(new Date().toISOString(), reviewInDays),
  });
}

export async function seedOnce({ config, logger }) {
  const mails = [];
  const clock = { time: null, now: () => clock.time ?? new Date().toISOString() };
  const app = await createServer({
    config,
    logger,
    clock,
    mailer: { sendMail: async (mail) => mails.push(mail) },
  });
  const { pool } = app.get(Database);
  await app.listen(0, "127.0.0.1");

  const { rowCount } = await pool.query("SELECT FROM users WHERE email = $1", [LOGINS.admin.email]);
  if (rowCount === 0) {
    console.log("Adding the demo organisation...");
    const cast = await createCast({ url: await app.getUrl(), mails });
    for (const document of DOCUMENTS) await uploadDocument(cast.manager, document);
    await playHistory(cast, clock);

    await pool.query("UPDATE notices SET read = true WHERE created_at < now() - interval '2 days'");
    // Nobody wants the history's e-mails.
    await pool.query("DELETE FROM jobs");
  }
  await app.close();
}
