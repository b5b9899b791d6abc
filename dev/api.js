// The dev entry of the server: the real one, with demo data and a mailer that only prints.
import pino from "pino";
import { createServer } from "@handrail/server/src/createServer.js";
import { LOGINS, PASSWORD } from "./demo/logins.js";
import { seedOnce } from "./demo/seed.js";
import { settings } from "./settings.js";
import { createFileMailer } from "./standIns/mailer.js";

const logger = pino({ level: "warn" });
const fileMailer = createFileMailer(settings.mailFile);
const mailer = {
  sendMail(mail) {
    console.log(`Mail to ${mail.to}: ${mail.text.split("\n")[0]}`);
    return fileMailer.sendMail(mail);
  },
};

await seedOnce({ config: settings, logger });

const app = await createServer({ config: settings, mailer, logger });
// The browser preview is served from Metro's port.
app.enableCors({ methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 600 });
await app.listen(settings.port, settings.host);

console.log(`
  Handrail is running.

  Browser preview   http://localhost:${settings.metroPort}
  API               http://${settings.host}:${settings.port}

  Test logins, with the password "${PASSWORD}" or a code, which is printed here:
${Object.values(LOGINS)
  .map(({ email, name }) => `    ${email.padEnd(32)}${name}`)
  .join("\n")}
`);
