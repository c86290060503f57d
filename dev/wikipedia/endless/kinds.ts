import type { Topic } from '@learning-feed/core/model/topic';

/** The last word of a title and what such a thing is, in English and then in Turkish. */
type Kind = readonly [noun: string, meaning: string, turkishNoun: string, turkishMeaning: string];

export const KINDS: Record<Topic, readonly Kind[]> = {
  physics: [
    ['Effect', 'magnetic phenomenon', 'Etkisi', 'manyetik olay'],
    ['Experiment', 'measurement of light', 'Deneyi', 'ışık ölçümü'],
  ],
  chemistry: [
    ['Reaction', 'way of making dyes', 'Tepkimesi', 'boya üretim yöntemi'],
    ['Salt', 'crystalline compound', 'Tuzu', 'kristal bileşik'],
  ],
  mathematics: [
    ['Theorem', 'result in geometry', 'Teoremi', 'geometri önermesi'],
    ['Sieve', 'method of finding primes', 'Kalburu', 'asal bulma yöntemi'],
  ],
  space: [
    ['Nebula', 'cloud of glowing gas', 'Bulutsusu', 'parlak gaz bulutu'],
    ['Crater', 'lunar impact basin', 'Krateri', 'çarpma havzası'],
  ],
  technology: [
    ['Loom', 'weaving machine', 'Tezgâhı', 'dokuma makinesi'],
    ['Battery', 'device for storing energy', 'Pili', 'enerji depolama aygıtı'],
  ],
  computing: [
    ['Protocol', 'network standard', 'Protokolü', 'ağ standardı'],
    ['Processor', 'computer chip', 'İşlemcisi', 'bilgisayar yongası'],
  ],
  engineering: [
    ['Dam', 'hydroelectric plant', 'Barajı', 'hidroelektrik santrali'],
    ['Turbine', 'steam engine', 'Türbini', 'buhar makinesi'],
  ],
  software: [
    ['Compiler', 'programming tool', 'Derleyicisi', 'programlama aracı'],
    ['Browser', 'web application', 'Tarayıcısı', 'web uygulaması'],
  ],
  transportation: [
    ['Express', 'night train', 'Ekspresi', 'gece treni'],
    ['Ferry', 'passenger ship', 'Vapuru', 'yolcu gemisi'],
  ],
  history: [
    ['Treaty', 'trade agreement', 'Antlaşması', 'ticaret sözleşmesi'],
    ['Dynasty', 'ruling family', 'Hanedanı', 'hükümdar ailesi'],
    ['Tablet', 'clay inscription', 'Tableti', 'kil yazıt'],
  ],
  'military-and-warfare': [
    ['Fortress', 'coastal stronghold', 'Kalesi', 'kıyı savunma yapısı'],
    ['Campaign', 'naval expedition', 'Seferi', 'deniz harekâtı'],
  ],
  'visual-arts': [
    ['Fresco', 'wall painting', 'Freski', 'duvar resmi'],
    ['Lion', 'bronze sculpture', 'Aslanı', 'tunç heykel'],
  ],
  architecture: [
    ['Tower', 'stone landmark', 'Kulesi', 'taş anıt'],
    ['Pavilion', 'wooden summer house', 'Köşkü', 'ahşap yazlık konut'],
  ],
  literature: [
    ['Saga', 'narrative poem', 'Destanı', 'manzum anlatı'],
    ['Notebook', 'collection of essays', 'Defteri', 'deneme kitabı'],
  ],
  music: [
    ['Sonata', 'work for piano', 'Sonatı', 'piyano eseri'],
    ['Lute', 'stringed instrument', 'Lavtası', 'telli çalgı'],
  ],
  'performing-arts': [
    ['Waltz', 'ballroom dance', 'Valsi', 'salon dansı'],
    ['Theatre', 'puppet company', 'Tiyatrosu', 'kukla topluluğu'],
  ],
  'philosophy-and-religion': [
    ['Paradox', 'puzzle in logic', 'Paradoksu', 'mantık bilmecesi'],
    ['School', 'tradition of thought', 'Okulu', 'düşünce geleneği'],
  ],
  'food-and-drink': [
    ['Stew', 'lentil dish', 'Yahnisi', 'mercimek yemeği'],
    ['Loaf', 'sourdough bread', 'Somunu', 'ekşi mayalı ekmek'],
  ],
  biology: [
    ['Finch', 'migratory songbird', 'İspinozu', 'göçmen ötücü kuş'],
    ['Orchid', 'flowering plant', 'Orkidesi', 'çiçekli bitki'],
  ],
  'earth-and-environment': [
    ['Wind', 'seasonal air current', 'Rüzgârı', 'mevsimlik hava akımı'],
    ['Fault', 'fracture in the crust', 'Fayı', 'yer kabuğu kırığı'],
  ],
  geographical: [
    ['Gorge', 'limestone valley', 'Kanyonu', 'kireç taşı vadisi'],
    ['Lagoon', 'shallow lake', 'Lagünü', 'sığ göl'],
  ],
  sports: [
    ['Cup', 'football tournament', 'Kupası', 'futbol turnuvası'],
    ['Open', 'tennis championship', 'Turnuvası', 'tenis şampiyonası'],
    ['Marathon', 'road race', 'Maratonu', 'yol koşusu'],
    ['Regatta', 'sailing contest', 'Yarışı', 'yelken müsabakası'],
    ['Arena', 'basketball venue', 'Arenası', 'basketbol salonu'],
    ['Gambit', 'chess opening', 'Gambiti', 'satranç açılışı'],
  ],
};
