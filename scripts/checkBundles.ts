import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { listSourceProblems } from "./bundles/listSourceProblems";
import { runExpoTool } from "./runExpoTool";

const MAX_IOS_BYTE_COUNT = 6_000_000;

const outputDirectory = mkdtempSync(join(tmpdir(), "candleday-export-"));

/** Returns the path of the bytecode, which the next export replaces. */
function exportBundle(platform: string, options: string[] = []): string {
  const toolArguments = ["export", "--platform", platform, "--output-dir", outputDirectory];
  runExpoTool("cli", [...toolArguments, ...options], { projectDirectory: "apps/mobile" });
  const metadata = JSON.parse(readFileSync(join(outputDirectory, "metadata.json"), "utf8"));
  return join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function checkSources(platform: string): string[] {
  const bundlePath = exportBundle(platform, ["--source-maps"]);
  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  console.log(`${platform}: ${sourcePaths.length} modules`);
  return listSourceProblems(sourcePaths).map((problem) => `${platform}: ${problem}`);
}

// Needs its own export: Xcode builds without a source map, which keeps 1 MB of debug info inline.
function checkIosSize(): string[] {
  const byteCount = statSync(exportBundle("ios")).size;
  console.log(`ios: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  if (byteCount < MAX_IOS_BYTE_COUNT) return [];
  return [`ios: the bytecode is ${byteCount} bytes; the limit is ${MAX_IOS_BYTE_COUNT}`];
}

try {
  // One export at a time, because concurrent ones overwrite NativeWind's compiled styles.
  const problems = [...checkSources("ios"), ...checkIosSize(), ...checkSources("android")];
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
