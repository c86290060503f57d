import { MOST_OFFLINE, offlineAddresses } from './offlinePictures';

const address = (name: string, width: number) =>
  `https://thumb.wikimedia.org/wikipedia/commons/thumb/a/ab/${name}/${width}px-${name}`;

test('a list of a thousand paintings keeps the first of them, and the icon at its end', () => {
  const paintings = Array.from({ length: 1000 }, (_, index) => ({
    url: address(`${index}.jpg`, 960),
    width: 400,
  }));
  const kept = offlineAddresses([...paintings, { url: address('Tick.png', 40), width: 15 }]);

  expect(kept.slice(0, 2)).toEqual([address('Tick.png', 40), address('0.jpg', 250)]);
  expect(kept).toHaveLength(MOST_OFFLINE.figures + 1);
});
