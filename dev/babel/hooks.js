import { fileURLToPath } from "node:url";
import { compileServerFile, isServerFile } from "./compile.js";

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (!url.startsWith("file:") || !isServerFile(fileURLToPath(url))) return loaded;
  return { ...loaded, source: await compileServerFile(String(loaded.source), fileURLToPath(url)) };
}
