// The journeys run against `npm run dev` itself, on a scratch database and spare ports.
import concurrently from "concurrently";
import getPort from "get-port";
import waitOn from "wait-on";
import { createScratch } from "../../server/test/support/scratch.js";

const STARTUP_MS = 10 * 60_000;

export default async function runDev() {
  const scratch = await createScratch();
  const [port, metroPort] = [await getPort(), await getPort()];
  const env = {
    DATABASE_URL: scratch.databaseUrl,
    DEV_DATA_DIR: scratch.mediaDir,
    PORT: port,
    METRO_PORT: metroPort,
    CI: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  };
  const { commands, result } = concurrently([{ command: "npm run dev", name: "dev", env }]);
  const ended = Promise.allSettled([result]);

  async function stop() {
    commands[0].kill();
    await ended;
    await scratch.remove();
  }

  process.env.PREVIEW_URL = `http://localhost:${metroPort}`;
  // Asking for the bundle has Metro build it now, and not during the first journey.
  const bundle = `localhost:${metroPort}/dev/browser.bundle?platform=web&dev=true&hot=false&lazy=true`;
  const resources = [`127.0.0.1:${port}/health`, bundle].map((address) => `http-get://${address}`);
  try {
    await waitOn({ resources, timeout: STARTUP_MS, simultaneous: 1, proxy: false });
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
