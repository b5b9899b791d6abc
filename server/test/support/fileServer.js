// Importing this gives a test file a server and a database of its own.
import { afterAll, afterEach } from "vitest";
import { startServer } from "./server.js";

export const server = await startServer();

afterEach(() => Object.assign(server, { time: null, isMailDown: false }));
afterAll(() => server.stop());
