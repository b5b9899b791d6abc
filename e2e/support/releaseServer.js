import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Starts the built server as its own process, as `npm start` does. */
export async function startReleaseServer({ databaseUrl, mediaDir, pool, smtpUrl }) {
  const env = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "handrail@example.test",
    PORT: "0",
    NODE_OPTIONS: process.env.NODE_OPTIONS,
  };
  const child = spawn(process.execPath, ["server/dist/main.js"], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");

  let url;
  for await (const line of createInterface(child.stdout)) {
    url = JSON.parse(line).url;
    if (url) break;
  }
  if (!url) throw new Error("The release server did not start.");
  child.stdout.resume();

  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    await exited;
  }
  return { url, pool, pid: child.pid, stop };
}
