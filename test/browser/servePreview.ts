import { serveProductionPreview } from '@/scripts/preview';

export default async function servePreview() {
  const { url, stop } = await serveProductionPreview();
  process.env.PREVIEW_URL = url;
  return stop;
}
