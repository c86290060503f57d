import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle, checkBytecode } from './bundles';
import { checkAutolinking, checkCodegen, checkPermissions } from './libraries';
import { checkLinks } from './links';
import { checkAndroidBack, checkGradleProject, checkXcodeProject } from './projects';

/** A check lists its problems, or throws one. */
async function report(claim: string, check: () => string[] | Promise<string[]>): Promise<boolean> {
  const problems = await Promise.resolve()
    .then(check)
    .catch((error: Error) => [error.message]);
  const passed = problems.length === 0;

  console.log(`${passed ? 'ok    ' : 'FAILED'} ${claim}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (!passed) process.exitCode = 1;
  return passed;
}

const output = await mkdtemp(join(tmpdir(), 'check-phone-'));

const running = [
  report('Every path in the Gradle project exists', checkGradleProject),
  report('Every path in the Xcode project exists', checkXcodeProject),
  report("Android's Back reaches the app, predictive or not", checkAndroidBack),
  report('Links and shared text are passed to Linking', checkLinks),
  report('No library adds an Android permission', checkPermissions),
  report('Every native library autolinks', checkAutolinking),
  report('Every native library passes codegen', () => checkCodegen(join(output, 'codegen'))),
];

// Metro takes every core, so the bundles go one by one. hermesc takes one, and runs alongside.
for (const platform of ['ios', 'android']) {
  const bundle = join(output, `${platform}.js`);
  const bundled = await report(`The ${platform} release bundle builds, with no dev tooling`, () =>
    checkBundle(platform, bundle),
  );
  if (bundled)
    running.push(report(`hermesc compiles the ${platform} bundle`, () => checkBytecode(bundle)));
}

await Promise.all(running);
await rm(output, { recursive: true });
