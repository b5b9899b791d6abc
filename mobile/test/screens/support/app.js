import { timeoutManager } from "@tanstack/react-query";
import { cleanupAsync, render, screen } from "@testing-library/react-native";
import axios from "axios/dist/node/axios.cjs";
import { Pool } from "pg";
import { toast } from "sonner-native";
import { createFakePush } from "../../../../dev/standIns/push.js";
import { createWorkplace } from "../../../../server/test/support/workplace.js";
import App from "../../../App.js";
import { createSession } from "../../../api/session.js";
import { createRunningClock } from "../../support/clock.js";
import { createHandset } from "../../support/handset.js";
import { createDevices } from "./devices.js";

const address = JSON.parse(process.env.TEST_SERVER);
export const server = {
  ...address,
  pool: new Pool({ connectionString: address.databaseUrl, max: 2 }),
};

export const workplace = (details) => createWorkplace(server, details);

// React Query's cache timers would keep Jest running for minutes after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const phones = [];

afterEach(async () => {
  toast.dismiss();
  await cleanupAsync();
  for (const phone of phones.splice(0)) phone.destroy();
});

afterAll(() => server.pool.end());

/** Shows the whole app on a new phone. With a `person`, they are signed in and on Home. */
export async function openApp(person, { denied = [] } = {}) {
  const push = createFakePush({ isAllowed: !denied.includes("notifications") });
  const phone = createHandset({ apiUrl: server.url, axios, clock: createRunningClock(), push });
  const devices = createDevices(phone);
  phones.push(phone);

  Object.assign(phone, {
    denied,
    alerts: [],
    shared: [],
    dialled: [],
    readLocation: async () => ({ lat: 53.8, lng: -1.55, accuracyM: 6 }),

    /** Kills the app, or whichever one is showing, and starts this phone's. */
    async launch() {
      phone.kill();
      await cleanupAsync();
      render(<App services={{ ...phone.boot(), ...devices }} />);
    },
    goOffline() {
      phone.link.isOffline = true;
      phone.onNetworkChange();
    },
    goOnline() {
      phone.link.isOffline = false;
      phone.onNetworkChange();
    },
  });

  if (person) await createSession(phone.secrets).save({ ...person, user: person });
  await phone.launch();
  if (person?.orgId) await screen.findByLabelText("New form");
  return phone;
}
