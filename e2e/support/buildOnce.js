import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../dev/preview/serve.js';

export default async function buildOnce() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'beehive-preview-'));
  await buildPreview(outDir);
  process.env.PREVIEW_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
