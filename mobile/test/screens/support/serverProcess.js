// Nest is ESM, which Jest cannot load, so the screens' server runs in a process of its own.
import { once } from "node:events";
import { join } from "node:path";
import pino from "pino";
import { createFileMailer } from "../../../../dev/standIns/mailer.js";
import { createServer } from "../../../../server/src/createServer.js";
import { createScratch } from "../../../../server/test/support/scratch.js";

const { databaseUrl, mediaDir, remove } = await createScratch();
const mailFile = join(mediaDir, "mail.jsonl");
const app = await createServer({
  config: { databaseUrl, mediaDir, trustedProxies: 0 },
  mailer: createFileMailer(mailFile),
  logger: pino({ level: "error" }),
});
await app.listen(0, "127.0.0.1");
process.send({ url: await app.getUrl(), databaseUrl, mailFile });

await once(process, "disconnect");
await app.close();
await remove();
