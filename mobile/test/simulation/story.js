import { SECOND } from "@handrail/core/dates.js";
import { createDice } from "../../../dev/dice.js";
import { createOrganisation } from "../../../server/test/support/people.js";
import { publishTemplate } from "../../../server/test/support/records.js";
import { signedInPhone } from "../support/phone.js";
import { audit } from "./audit.js";
import { createWeather } from "./weather.js";
import { createWorker } from "./worker.js";

const PHONES = 4;

const noteIn = (tally) => (name) => (tally[name] = (tally[name] ?? 0) + 1);
export const total = (tally) => Object.values(tally).reduce((sum, count) => sum + count, 0);

/** Plays a bad day in the field until `faults` faults have struck, then checks what arrived. */
export async function simulate(server, { seed, faults }) {
  const [work, trouble] = [{}, {}];
  const dice = createDice(seed);
  const weather = createWeather({ dice: createDice(`weather ${seed}`), note: noteIn(trouble) });

  // Some workers sign in, and walk out into a bad network.
  const organisation = await createOrganisation(server);
  const template = await publishTemplate(organisation);
  const workers = [];
  while (workers.length < PHONES) {
    const person = await organisation.add("worker");
    const phone = await signedInPhone(server, person);
    phone.link.intercept = weather.intercept;
    workers.push(
      createWorker({ phone, person, template, site: organisation.site, dice, note: noteIn(work) }),
    );
  }

  // They work without waiting for sync, while apps are killed and the server restarts under them.
  for (let turn = 1; total(trouble) < faults; turn += 1) {
    const worker = dice.pick(workers);
    await worker.work();
    worker.phone.clock.advance(5 * SECOND);
    if (dice.chance(0.3)) worker.phone.sync();
    if (dice.chance(0.2)) await weather.deliverDelayed();
    if (dice.chance(0.08)) {
      noteIn(trouble)("apps killed");
      await worker.phone.launch();
    }
    if (turn % 100 === 50) {
      noteIn(trouble)("server restarts");
      await server.restart();
    }
    if (dice.chance(0.5)) await worker.phone.settle();
  }

  // The network heals. Everything that was submitted must now be on the server, once.
  for (const { phone } of workers) phone.link.heal();
  const findings = [];
  for (const worker of workers) {
    await worker.phone.settle();
    await worker.phone.sync();
    await weather.deliverDelayed();
    await worker.phone.sync();
    findings.push(...(await audit(worker)));
    worker.phone.destroy();
  }
  return { work, trouble, findings };
}
