import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildBundle, PLATFORMS } from './bundles';
import { writeNotices } from './notices';

const output = await mkdtemp(join(tmpdir(), 'notices-'));

try {
  const bundles = [];
  for (const platform of PLATFORMS) bundles.push(await buildBundle(platform, output));
  await writeNotices(bundles);
} finally {
  await rm(output, { recursive: true });
}
