import { english, sourcesOf, turkish, wrongOf } from '../../../test/questions';
import { LATIN_EXAMPLES } from '../../language/latinNames';
import { QUIZ_RULES } from '../../language/quizLanguages';
import { quizQuestion } from '../quiz';

const bird = (title: string, habit: string) => english(title, `${title} is a bird that ${habit}.`);

const piper = bird('Piper', 'probes tidal mud for worms with its curved bill');
const birds = ['Crake', 'Dipper', 'Shrike'].map((title) => bird(title, 'sings at dawn'));
const moreBirds = ['Wren', 'Pipit', 'Finch'].map((title) => bird(title, 'nests in hedges'));
const strangers = [
  english('Neon', 'Neon is a chemical element that glows red.'),
  english('Eastwick', 'Eastwick is a village in Norfolk.'),
  english('Ann Example', 'Ann Example was a poet.'),
];

describe('wrong options', () => {
  it('come from reads before the feed, and from the feed before related articles', () => {
    const first = ['Crake', 'Dipper', 'Shrike'];
    const wrongFrom = (given) => wrongOf(quizQuestion(piper, sourcesOf(given)));

    expect(wrongFrom({ read: birds, shown: moreBirds })).toEqual(first);
    expect(wrongFrom({ shown: birds, relatedTo: () => moreBirds })).toEqual(first);
  });

  it("come from any source of the answer's kind before reads of another", () => {
    const sources = sourcesOf({ read: strangers, relatedTo: () => birds });
    expect(wrongOf(quizQuestion(piper, sources))).toEqual(['Crake', 'Dipper', 'Shrike']);
  });

  it('are well-known subjects of the kind where none is held in the language', () => {
    const card = turkish(
      'Sazcı',
      'Sazcı, gelgit çamurunda kıvrık gagasıyla solucan arayan bir kuştur.',
    );
    const wrong = wrongOf(quizQuestion(card, sourcesOf({ read: birds })));

    expect(wrong).toHaveLength(3);
    for (const option of wrong) expect(QUIZ_RULES.tr.kindExamples.bird).toContain(option);
  });

  it('match the gender and the country that the prompt tells', () => {
    const poet = (title: string, people: string) =>
      english(title, `${title} was a ${people} poet.`);
    const card = english(
      'Marie Exemple',
      'Marie Exemple was a French poet who wrote sonnets about tides, gulls and lighthouses.',
    );
    const alike = ['Jeanne Untel', 'Louise Essai', 'Simone Modèle'];
    const read = [
      ...['Pierre Untel', 'Jacques Essai'].map((title) => poet(title, 'French')),
      ...['Keiko Rei', 'Yoko Mihon'].map((title) => poet(title, 'Japanese')),
      ...alike.map((title) => poet(title, 'French')),
    ];

    expect(wrongOf(quizQuestion(card, sourcesOf({ read })))).toEqual(alike);
  });

  it('are Latin names beside a Latin name', () => {
    const card = english(
      'Marlia pallida',
      'Marlia pallida is a moth that was first caught by Ann Example on the salt marshes in 1894.',
    );
    for (const option of wrongOf(quizQuestion(card, sourcesOf({ read: birds }))))
      expect(LATIN_EXAMPLES.insect).toContain(option);
  });

  it('are like the card that reads most alike, where the kind is unknown', () => {
    const card = english(
      'Quillon Papers',
      'The Quillon Papers exposed offshore accounts, hidden bribes and shell owners in 1990.',
    );
    const scandals = [
      english(
        'Marl Files',
        'The Marl Files were a scandal over offshore accounts and hidden bribes.',
      ),
      english('Harbour Affair', 'The Harbour Affair was a scandal over dredging.'),
      english('Salt Case', 'The Salt Case was a trial of smugglers.'),
    ];
    const read = [...strangers, ...birds, ...scandals];

    expect(wrongOf(quizQuestion(card, sourcesOf({ read })))).toEqual([
      'Harbour Affair',
      'Marl Files',
      'Salt Case',
    ]);
  });

  it('leave out a namesake, a twin and a sort of the answer', () => {
    const read = [
      english('PIPER (bird)', 'It is a bird of the high moors.'),
      bird('Stint', 'probes tidal mud for worms with its curved bill'),
      english('Greyling', 'Greyling is a bird, and the smallest piper.'),
      ...birds,
    ];
    expect(wrongOf(quizQuestion(piper, sourcesOf({ read })))).toEqual([
      'Crake',
      'Dipper',
      'Shrike',
    ]);
  });
});

describe('the prompt', () => {
  const promptFor = (card, read = []) => quizQuestion(card, sourcesOf({ read })).prompt;

  it('takes another sentence where the hook is true of the others too', () => {
    const [card, ...siblings] = [
      ['Norland', 'a lasting problem. It led to the Harbour Act of 1921'],
      ['Sudland', 'widespread and growing'],
      ['Ostmark', 'a grave concern'],
      ['Westria', 'common at all levels'],
    ].map(([place, text]) =>
      english(`Corruption in ${place}`, `Corruption in ${place} is ${text}.`),
    );

    expect(promptFor(card, siblings)).toContain('the Harbour Act of 1921');
  });

  it('is the whole first sentence where the hook is cut', () => {
    const habit = `probes tidal mud for worms, ${'wades through cold and shallow water '.repeat(4)}at dusk`;
    const card = bird('Piper', habit);

    expect(card.hook).toMatch(/…$/);
    expect(promptFor(card, birds)).toBe(`____ is a bird that ${habit}.`);
  });

  it.each([
    [
      english(
        'Tide mill',
        'A tide mill, also called a tidal mill or sea mill, is a building whose wheel is turned by the ebbing water of a pond.',
      ),
      '____ is a building whose wheel is turned by the ebbing water of a pond.',
    ],
    [
      english('Ibis', 'An ibis is a bird that probes tidal mud for worms with its curved bill.'),
      '____ is a bird that probes tidal mud for worms with its curved bill.',
    ],
    [
      turkish(
        'Akçaova',
        "Akçaova, zeytinlikleri ve taş evleriyle tanınan, Akçaova'nın limanını da kapsayan ilçedir.",
      ),
      '____, zeytinlikleri ve taş evleriyle tanınan, ____ limanını da kapsayan ilçedir.',
    ],
  ])('shows no other name, article or suffix that fits only the answer (%#)', (card, prompt) => {
    expect(promptFor(card)).toBe(prompt);
  });

  it.each([
    [
      english(
        'Marl Square',
        'Marl Square is a paved square where Norland held its wool fairs until 1850.',
      ),
      '____ is a paved square where Norland held its wool fairs until 1850.',
    ],
    [
      english(
        'Zeta Lyrae',
        'Zeta Lyrae is a faint, pulsing orange star 410 light years away in the constellation Lyra.',
      ),
      '____ is a faint, pulsing orange star 410 light years away.',
    ],
    [
      turkish('Marlia alba', 'Marlia alba, Marlia cinsine bağlı bir bitki türüdür.'),
      '____, bir bitki türüdür.',
    ],
  ])('has no second blank for a mere part of the title (%#)', (card, prompt) => {
    expect(promptFor(card)).toBe(prompt);
  });

  it('is no note on the page', () => {
    const card = turkish(
      'Sazcı',
      'Bu madde bir kuş türü içindir. Sazcı, gelgit çamurunda kıvrık gagasıyla solucan arayan göçmen bir kuştur.',
    );
    expect(promptFor(card)).toMatch(/^____, gelgit/);
  });

  it('keeps a word of the title that the options share', () => {
    const card = english(
      'Battle of Eastwick',
      'The Battle of Eastwick was a battle in which Norland lost its fleet in 1402.',
    );
    expect(promptFor(card)).toBe('____ was a battle in which Norland lost its fleet in 1402.');
  });
});
