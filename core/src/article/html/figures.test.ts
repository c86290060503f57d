import { blocksOf, image, outlineOf, runsOf } from '../../../test/articles';

const THUMB = 'https://example.org/thumb/a/ab';

describe('pictures', () => {
  test('a placeholder is read like an image', () => {
    const [{ picture }] = blocksOf(`<span class="pcs-lazy-load-placeholder" data-alt="A &amp; B"
      data-src="${THUMB}/M.jpg/500px-M.jpg?utm_source=x" data-width="500" data-height="300"
      data-data-file-width="3000"></span>`);

    expect(picture).toEqual({
      url: `${THUMB}/M.jpg/960px-M.jpg`,
      largeUrl: `${THUMB}/M.jpg/1280px-M.jpg`,
      width: 500,
      height: 300,
      alt: 'A & B',
    });
  });

  test.each([
    ['M.jpg/220px-M.jpg', 400, 'M.jpg/330px-M.jpg'],
    ['M.jpg/220px-M.jpg', 500, 'M.jpg/330px-M.jpg'],
    ['M.jpg/220px-M.jpg', '', 'M.jpg/120px-M.jpg'],
    ['M.jpg/250px-M.jpg', '', 'M.jpg/250px-M.jpg'],
    ['M.svg/220px-M.svg.png', 64, 'M.svg/1280px-M.svg.png'],
    ['M.tif/lossy-page1-220px-M.tif.jpg', 600, 'M.tif/lossy-page1-500px-M.tif.jpg'],
    ['800px-M.jpg/220px-800px-M.jpg', 800, '800px-M.jpg/500px-800px-M.jpg'],
  ])('%s of a file %j wide is asked for at most as %s', (path, fileWidth, largest) => {
    const html = `<img src="${THUMB}/${path}" width="220" height="99" data-file-width="${fileWidth}">`;
    expect(blocksOf(html)[0].picture.largeUrl).toBe(`${THUMB}/${largest}`);
  });

  test('an original keeps its address', () => {
    const url = 'https://example.org/a/ab/90px-M.png';
    expect(blocksOf(`<img src="${url}" width="90" height="90">`)[0].picture).toMatchObject({
      url,
      largeUrl: url,
    });
  });

  test('a small one stays in its line', () => {
    expect(runsOf(`<p>${image(23, 15)} Wales</p>`).map(({ kind }) => kind)).toEqual([
      'picture',
      'text',
    ]);
  });

  test('spacers and addresses that are not http(s) are left out', () => {
    expect(blocksOf(`${image(1, 1)}<img src="file:///a.png" width="200" height="200">`)).toEqual(
      [],
    );
  });
});

describe('figures', () => {
  test('a picture takes its caption', () => {
    expect(
      outlineOf(`<figure>${image()}<figcaption>The <i>wheel</i></figcaption></figure>`),
    ).toEqual(['figure: The wheel']);
  });

  test('a film shows its still, and a sound its notice and its caption', () => {
    const film = `<video poster="${THUMB}/M.webm/250px--M.webm.jpg" width="250" height="140">Cannot play</video>`;

    expect(
      outlineOf(`<figure>${film}<figcaption>Turning</figcaption></figure>
      <figure><audio></audio><figcaption>Creaking</figcaption></figure>`),
    ).toEqual(['figure: Turning', 'caption: ', 'caption: Creaking']);
  });

  test('a long gallery comes in groups, without an indent', () => {
    const entry = `<li class="gallerybox"><div>${image()}</div><div class="gallerytext">View</div></li>`;
    const blocks = blocksOf(`<ul class="gallery">${entry.repeat(19)}</ul>`);

    expect(blocks.map(({ figures }) => figures.length)).toEqual([8, 8, 3]);
    expect(blocks[2].figures[2].caption).toMatchObject([{ text: 'View' }]);
    expect(blocks[2].place.depth).toBe(0);
  });

  test('pictures side by side keep their own captions and their common one', () => {
    const single = (text) =>
      `<div class="tsingle">${image()}<div class="thumbcaption">${text}</div></div>`;
    const html = `<div class="tmulti">${single('Ebb')}${single('Flood')}<div class="thumbcaption">Tides</div></div>`;

    expect(outlineOf(html)).toEqual(['gallery: Ebb|Flood', 'caption: Tides']);
  });
});
