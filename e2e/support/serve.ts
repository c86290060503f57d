import { serveBuiltApp } from '../../dev/builtApp';

export default async function serve() {
  const app = await serveBuiltApp();
  process.env.APP_URL = app.url;
  return app.close;
}
