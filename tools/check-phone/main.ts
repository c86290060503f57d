import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildBundle, checkBundle, checkBytecode, PLATFORMS } from './bundles';
import {
  checkAutolinking,
  checkCodegen,
  checkPermissions,
  checkPrivacyManifest,
} from './libraries';
import { checkLinks } from './links';
import { checkNotices } from './notices';
import { checkAndroidBack, checkGradleProject, checkVersions, checkXcodeProject } from './projects';

/** A check lists its problems, or throws one. */
async function report(claim: string, check: () => string[] | Promise<string[]>): Promise<void> {
  const problems = await Promise.resolve()
    .then(check)
    .catch((error: Error) => [error.message]);
  const passed = problems.length === 0;

  console.log(`${passed ? 'ok    ' : 'FAILED'} ${claim}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (!passed) process.exitCode = 1;
}

const output = await mkdtemp(join(tmpdir(), 'check-phone-'));

const running = [
  report('Every path in the Gradle project exists', checkGradleProject),
  report('Every path in the Xcode project exists', checkXcodeProject),
  report("Both projects have the app's version", checkVersions),
  report("Android's Back reaches the app, predictive or not", checkAndroidBack),
  report('Links and shared text are passed to Linking', checkLinks),
  report('No library adds an Android permission', checkPermissions),
  report("The privacy manifest covers the libraries' calls", checkPrivacyManifest),
  report('Every native library autolinks', checkAutolinking),
  report('Every native library passes codegen', () => checkCodegen(join(output, 'codegen'))),
];

// Metro takes every core, so the bundles go one by one. hermesc takes one, and runs alongside.
const bundles: string[] = [];
for (const platform of PLATFORMS) {
  await report(`The ${platform} release bundle builds, with no dev tooling`, async () => {
    const bundle = await buildBundle(platform, output);
    bundles.push(bundle);
    running.push(report(`hermesc compiles the ${platform} bundle`, () => checkBytecode(bundle)));
    return checkBundle(bundle);
  });
}
if (bundles.length === PLATFORMS.length) {
  await report("About's licence notices are those of the bundles", () => checkNotices(bundles));
}

await Promise.all(running);
await rm(output, { recursive: true });
