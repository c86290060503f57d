import { cardFromLead } from '../../test/extracts';
import { maskedHook, titlePrompt } from './titlePrompt';

describe('maskedHook', () => {
  it('blanks the subject where the hook has another name for it', () => {
    expect(maskedHook(cardFromLead(1, 'Puma', 'The cougar is a large cat.'))).toBe(
      '____ is a large cat.',
    );
  });

  it.each([
    ['Oslo Airport', 'Oslo Airport is the airport of Oslo.'],
    ['Great flood', 'In 1927, the river was a mile wide.'],
    ['Moss', ''],
  ])('finds no fair question for %s', (title, lead) => {
    expect(maskedHook(cardFromLead(1, title, lead))).toBeNull();
  });
});

describe('titlePrompt', () => {
  it('is the masked hook where that says enough', () => {
    const card = cardFromLead(
      1,
      'Moss',
      'Moss is a small green plant of damp, shady places. It is soft.',
    );
    expect(titlePrompt(card)).toEqual({
      prompt: '____ is a small green plant of damp, shady places.',
      sentence: card.hook,
    });
  });

  it('adds as much of the lead as it takes', () => {
    const card = cardFromLead(
      1,
      'Moss',
      'Moss is a plant. Mosses form soft green mats in shade. They are old.',
    );
    expect(titlePrompt(card)?.prompt).toBe('____ is a plant. ____ form soft green mats in shade.');
  });

  it('falls back on the description', () => {
    const card = cardFromLead(1, 'Moss', '', { description: 'Division of land plants' });
    expect(titlePrompt(card)?.prompt).toBe('Division of land plants');
  });
});
