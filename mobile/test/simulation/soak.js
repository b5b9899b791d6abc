// npm run soak -- --seed 7 --faults 20000
import { parseArgs } from "node:util";
import { startServer } from "../../../server/test/support/server.js";
import { simulate, total } from "./story.js";

const { values } = parseArgs({
  options: { seed: { type: "string", default: "1" }, faults: { type: "string", default: "10000" } },
});

const server = await startServer();
try {
  const { work, trouble, findings } = await simulate(server, {
    seed: values.seed,
    faults: Number(values.faults),
  });
  console.table(work);
  console.table(trouble);
  console.log(`Seed ${values.seed}: ${total(trouble)} faults, ${findings.length} things wrong.`);
  for (const finding of findings) console.log(finding);
  process.exitCode = findings.length > 0 ? 1 : 0;
} finally {
  await server.stop();
}
