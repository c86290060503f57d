import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { viteConfig } from '../app/dev/browser/vite';

/** Serves an optimised build of the browser entry, for journeys and benchmarks. They set its `devSettings`. */
export async function serveBuiltApp(): Promise<{ url: string; close(): Promise<void> }> {
  const outDir = await mkdtemp(join(tmpdir(), 'learning-feed-'));
  const config = mergeConfig(viteConfig(), {
    build: { outDir, emptyOutDir: true },
    // An installed app does not download itself again.
    preview: { host: '127.0.0.1', port: 0, headers: { 'Cache-Control': 'max-age=3600' } },
  });

  await build(config);
  const server = await preview(config);

  return {
    url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
