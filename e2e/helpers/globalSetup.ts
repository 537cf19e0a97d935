import { servePreview } from "./servePreview";

export default async function setUpPreview({ provide }) {
  const server = await servePreview();
  provide("previewUrl", server.url);
  return server.close;
}
