import fc from 'fast-check';
import { foldAccents, foldCase } from './fold';

describe('foldCase', () => {
  it.each([
    ['İstanbul', 'ISTANBUL'],
    ['Işık', 'ışık'],
    ['Ağrı’nın', "AĞRI'NIN"],
    ['ΛΟΓΟΣ', 'λογοσ'],
  ])('takes %s and %s for the same', (a, b) => {
    expect(foldCase(a)).toBe(foldCase(b));
  });

  it('keeps accents apart', () => {
    expect(foldCase('Göl')).toBe('göl');
  });

  it('never changes the length', () => {
    const text = fc.string({
      unit: fc.oneof(fc.constantFrom('İ', 'ß', 'ẞ', '𐐀'), fc.string({ unit: 'binary' })),
    });
    fc.assert(
      fc.property(text, (value) => foldCase(value).length === value.length),
      { seed: 1 },
    );
  });
});

describe('foldAccents', () => {
  it('leaves plain lower-case letters', () => {
    expect(foldAccents('Çağrı ÖZGÜR, Łódź, Søren, Straße, Cafe\u0301')).toBe(
      'cagri ozgur, lodz, soren, strasse, cafe',
    );
  });
});
