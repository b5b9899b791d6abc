import { defineConfig } from "vitest/config";
import { compileServerFile, isServerFile } from "./dev/babel/compile.js";

const decorators = {
  name: "server-decorators",
  enforce: "pre",
  transform: (source, path) => (isServerFile(path) ? compileServerFile(source, path) : null),
};

const project = (name, folder) => ({
  extends: true,
  test: { name, include: [`${folder}/*.test.js`] },
});

export default defineConfig({
  plugins: [decorators],
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file has its own server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    projects: [
      project("rules", "core/test"),
      project("api", "server/test"),
      project("sync", "mobile/test/{sync,simulation}"),
      project("release", "e2e/release"),
    ],
  },
});
