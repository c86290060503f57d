import { readBuildSettings } from '../../app/buildSettings.cjs';
import { imageOriginsOf, siteOf } from '../../dev/launcher/liveSite';
import { report } from './report';

try {
  const site = siteOf(process.env);
  const headers = { 'User-Agent': readBuildSettings().userAgent };
  console.log(`Checking ${site} as ${headers['User-Agent']}\n`);

  const broken = await report({ site, imageOrigins: imageOriginsOf(site), headers }, console.log);
  console.log(broken === 0 ? '\nEvery assumption holds.' : `\nAssumptions that fail: ${broken}.`);
  process.exitCode = broken === 0 ? 0 : 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 2;
}
