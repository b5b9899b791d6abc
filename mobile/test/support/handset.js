import { randomUUID } from "node:crypto";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createFakePush } from "../../../dev/standIns/push.js";
import { jpegBytes } from "../../../server/test/support/records.js";
import { createLink } from "./link.js";
import { openNodeFiles } from "./nodeFiles.js";
import { openNodeSqlite } from "./nodeSqlite.js";

const never = () => new Promise(() => {});

/** A killed app does nothing more, so whatever it was about to call never answers. */
const whileAlive = (run, service) =>
  Object.fromEntries(
    Object.entries(service).map(([name, method]) => [
      name,
      (...args) => (run.isAlive ? method(...args) : never()),
    ]),
  );

/** A phone's hardware: what outlives the app when it is killed and launched again. */
export function createHandset({ apiUrl, axios, clock, push = createFakePush() }) {
  const root = mkdtempSync(join(tmpdir(), "handrail-phone-"));
  const keychain = new Map();
  let run = { isAlive: false, connections: [] };

  const handset = {
    documents: join(root, "documents"),
    cache: join(root, "cache"),
    link: createLink(axios),
    clock,
    push,
    secrets: {
      get: async (key) => keychain.get(key) ?? null,
      set: async (key, value) => keychain.set(key, value),
      remove: async (key) => keychain.delete(key),
    },

    /** The services for one run of the app. */
    boot() {
      handset.kill();
      const thisRun = (run = { isAlive: true, connections: [] });
      return {
        apiUrl,
        clock,
        push,
        newId: randomUUID,
        secrets: handset.secrets,
        http: whileAlive(thisRun, { request: handset.link.request }),
        openFiles: async (userId) =>
          whileAlive(thisRun, openNodeFiles(join(handset.documents, userId), handset.link)),
        async openSqlite(name) {
          handset.sqlite = openNodeSqlite(join(handset.documents, name));
          thisRun.connections.push(handset.sqlite);
          return whileAlive(thisRun, handset.sqlite);
        },
      };
    },

    kill() {
      run.isAlive = false;
      clock.cancelAll();
      for (const connection of run.connections.splice(0)) connection.closeSync();
    },

    /** SQLite then fails as it does on a full disk, whenever the database would have to grow. */
    fillDisk: () => handset.sqlite.execAsync("PRAGMA max_page_count = 1"),
    freeDisk: () => handset.sqlite.execAsync("PRAGMA max_page_count = 1000000"),

    /** What the camera hands back: a file in the cache. */
    takePhoto(bytes = jpegBytes()) {
      const uri = join(handset.cache, `${randomUUID()}.jpg`);
      writeFileSync(uri, bytes);
      return { uri, bytes, width: 1600, height: 1200 };
    },

    destroy() {
      handset.kill();
      rmSync(root, { recursive: true, force: true });
    },
  };

  mkdirSync(handset.documents);
  mkdirSync(handset.cache);
  return handset;
}
