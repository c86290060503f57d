import { makeDay, makeRecent, makeSaved } from '../../test/rows';
import { DAY_MS } from '../model/calendar';
import { restamped } from './wrongClock';

const NOW = Date.parse('2027-03-10T12:00Z');
const FAR = Date.parse('2035-01-01T00:00Z');

test('rows from the future come back to the present, in their order', () => {
  const rows = [
    makeRecent(2, FAR + 500),
    makeSaved(1, FAR),
    makeSaved(3, NOW + DAY_MS),
    makeDay('2035-01-01', [2]),
  ];

  expect(restamped(rows, NOW, 0)).toEqual([makeSaved(1, NOW), makeRecent(2, NOW + 1)]);
});

test('they still follow what the device pulled from a clock that is a little fast', () => {
  expect(restamped([makeSaved(1, FAR)], NOW, NOW + 5000)).toMatchObject([
    { stamp: NOW + 5001, savedAt: NOW },
  ]);
});

test('a server whose own clock was once wrong does not keep them in the future', () => {
  expect(restamped([makeSaved(1, FAR + 1)], NOW, FAR)).toEqual([makeSaved(1, NOW)]);
});
