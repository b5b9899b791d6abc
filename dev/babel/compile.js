import { normalize } from "node:path";
import { fileURLToPath } from "node:url";
import { transformAsync } from "@babel/core";

const SERVER = fileURLToPath(new URL("../../server/", import.meta.url));

export const isServerFile = (path) =>
  normalize(path).startsWith(`${SERVER}src`) && path.endsWith(".js");

/** Node cannot read decorators, so the server's source goes through its own Babel config. */
export async function compileServerFile(source, filename) {
  const { code } = await transformAsync(source, { filename, cwd: SERVER });
  return code;
}
