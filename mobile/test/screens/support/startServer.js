import { fork } from "node:child_process";
import { once } from "node:events";

export default async function startServer() {
  const execArgv = ["--import", "./dev/babel/register.js"];
  globalThis.serverProcess = fork("mobile/test/screens/support/serverProcess.js", { execArgv });
  const [server] = await Promise.race([
    once(globalThis.serverProcess, "message"),
    once(globalThis.serverProcess, "exit"),
  ]);
  if (!server.url) throw new Error("The test server did not start.");
  process.env.TEST_SERVER = JSON.stringify(server);
}
