import { cardFromLead } from '../../../test/extracts';
import { maskedHook } from './titlePrompt';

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
