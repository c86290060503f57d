import { makeCard } from '../../../../core/test/cards';
import { MINUTE, offlinePhone, pass, pictureUrl } from '../../../test/offlinePhone';
import { DownloadRefusal } from '../../platform/transfer';

const card = makeCard(1, { imageUrl: pictureUrl('Lead.jpg', 960) });
const image = (url: string, side: number) =>
  `<img src="${url}" width="${side}" height="${side}" data-file-width="2000">`;
const figure = (name: string) => `<figure>${image(pictureUrl(name, 250), 250)}</figure>`;
const tick = `<td>${image(pictureUrl('Tick.png', 20), 15)}</td>`;

function illustrated() {
  const phone = offlinePhone();
  phone.site.text = `<p>A weir.</p>${figure('Weir.jpg')}${figure('Sluice.jpg')}
    <figure>${image('https://example.org/spy.jpg', 250)}</figure>
    <table class="wikitable"><tr><th>Lock</th><th>Ladder</th></tr><tr>${tick}${tick}</tr></table>`;

  const pictures = () => [...phone.files.values()].filter((file) => typeof file === 'string');
  return { ...phone, pictures, app: phone.launch() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a save keeps its lead picture, icons and figures, once each and at a modest width', async () => {
  const { app, pictures } = illustrated();
  await app.open(card);
  await pass(MINUTE);
  expect([pictures(), app.isTextOnly(card.id)]).toEqual([[], true]);

  app.toggleSaved(card);
  expect(app.isReadyOffline(card.id)).toBe(false);
  await pass();

  expect([app.isReadyOffline(card.id), app.isTextOnly(card.id)]).toEqual([true, false]);
  expect(pictures()).toEqual([
    pictureUrl('Lead.jpg', 500),
    pictureUrl('Tick.png', 40),
    pictureUrl('Weir.jpg', 250),
    pictureUrl('Sluice.jpg', 250),
  ]);
  expect(await app.pictureUri(card.id, pictureUrl('Weir.jpg', 500))).not.toBeNull();
});

test('a renewal brings the new pictures, and removes those that are gone', async () => {
  const { app, site, pictures } = illustrated();
  app.toggleSaved(card);
  await pass();

  site.text = figure('Weir.jpg') + figure('Mill.jpg');
  await app.renew(await app.open(card));
  await pass();
  expect(pictures().slice(1)).toEqual([pictureUrl('Weir.jpg', 250), pictureUrl('Mill.jpg', 250)]);
});

test.each([
  ['is gone is asked for once', new DownloadRefusal(404), 1, 3],
  ['the server cannot draw is given up', new DownloadRefusal(500), 5, 3],
  ['a poor link keeps cutting comes in the end', new Error('Timed out'), 9, 4],
])('a picture that %s', async (_name, error, tries, kept) => {
  const { app, services, pictures } = illustrated();
  const { download } = services.files;
  let tried = 0;
  services.files.download = (name, url) =>
    url.includes('Weir') && ++tried < 9 ? Promise.reject(error) : download(name, url);

  app.toggleSaved(card);
  await pass(30 * MINUTE);
  expect([tried, pictures().length]).toEqual([tries, kept]);
});
