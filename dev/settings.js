import { join } from "node:path";
import { DATABASE_URL } from "./postgres.js";

const dataDir = process.env.DEV_DATA_DIR ?? join(import.meta.dirname, ".data");

export const settings = {
  databaseUrl: DATABASE_URL,
  mediaDir: join(dataDir, "media"),
  mailFile: join(dataDir, "mail.jsonl"),
  host: process.env.HOST ?? "127.0.0.1",
  port: process.env.PORT ?? "3000",
  metroPort: process.env.METRO_PORT ?? "8081",
  trustedProxies: 0,
};
