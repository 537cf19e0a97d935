import { execFileSync } from "node:child_process";

import { preview } from "vite";

type PreviewServer = { url: string; close: () => Promise<void> };

/** Builds and serves the production preview, unless PREVIEW_URL names a running one. */
export async function servePreview(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL)
    return { url: process.env.PREVIEW_URL, close: async () => undefined };
  execFileSync("npm", ["run", "build", "--workspace", "dev"], { stdio: "pipe" });
  const server = await preview({
    root: "dev",
    configFile: false,
    preview: { host: "127.0.0.1", port: 0 },
  });
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error("The preview server reported no local URL");
  return { url, close: () => server.close() };
}
