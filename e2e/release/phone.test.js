import { exec } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

const API_URL = "https://safety.example.test";
const HERMES_MAGIC = "c61fbc03c103191f";
const BUILD_MS = 15 * 60_000;

function expo(command, apiUrl = API_URL) {
  const env = {
    ...process.env,
    NODE_ENV: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  return promisify(exec)(`npx expo ${command}`, { cwd: "mobile", env });
}

const readJson = async (path) => JSON.parse(await readFile(path, "utf8"));

describe("the release bundles", () => {
  let folder;
  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), "handrail-bundles-"));
    // Without --clear, Metro would reuse code that was compiled with another address.
    await expo(`export --clear --source-maps --output-dir "${folder}"`);
  }, BUILD_MS);
  afterAll(() => rm(folder, { recursive: true }));

  describe.each(["android", "ios"])("for %s", (platform) => {
    async function bundlePath() {
      const { fileMetadata } = await readJson(join(folder, "metadata.json"));
      return join(folder, fileMetadata[platform].bundle);
    }

    test("compile to Hermes bytecode", async () => {
      expect((await readFile(await bundlePath())).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
    });

    test("carry the server's address", async () => {
      expect((await readFile(await bundlePath())).includes(API_URL)).toBe(true);
    });

    test("hold our own code only from core and mobile, and no tests", async () => {
      const { sources } = await readJson(`${await bundlePath()}.map`);
      const ours = sources.filter(
        (source) => source.startsWith("/") && !source.includes("node_modules"),
      );
      const origins = ours.map((source) =>
        source.includes("/test/") ? "test" : source.split("/")[1],
      );
      expect([...new Set(origins)].sort()).toEqual(["core", "mobile"]);
    });
  });
});

test("a release build without the server's address fails, and names the setting", async () => {
  await expect(expo("export", "")).rejects.toThrow("Set EXPO_PUBLIC_API_URL");
});

test("the iPhone app asks only for the camera, photos and location while in use", async () => {
  const { ios } = JSON.parse((await expo("config --type introspect --json")).stdout);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});
