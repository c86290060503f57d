import type { Language } from '@learning-feed/core/model/language';

/** Sentences with blanks, such as `{title}`. Each `{link}` leads to another page. */
interface Phrases {
  countries: string[];
  description: string;
  openings: string[];
  /** A lead has one sentence from each group. */
  details: string[][];
  headings: string[];
  sentences: string[];
  facts: [label: string, value: string][];
  mainArticle: string;
  caption: string;
  reference: string;
  origin: string;
}

const en: Phrases = {
  countries:
    'Portugal Norway Japan Chile Kenya Canada Egypt India Peru Hungary Morocco Ireland'.split(' '),
  description: '{meaning} from {country}',
  openings: [
    'The **{title}** is a {meaning} that was first described in {country} in {year}.',
    'The **{title}** (also called the Old {name}) is a {meaning} known in {country} since {year}.',
    'The **{title}** is a {meaning} from {country}, recorded in {year} and cited in {count} studies.',
  ],
  details: [
    [
      'It became widely known in {laterYear}, when a travelling exhibition took it to {count} towns.',
      'A survey in {laterYear} gathered {count} accounts of it, most of them from private letters.',
    ],
    [
      'Teachers still use it to show how small observations can change a whole field.',
      'Its origin remains the subject of a friendly dispute between two universities.',
    ],
  ],
  headings: ['Background', 'History', 'Characteristics', 'Research', 'Reception', 'Legacy'],
  sentences: [
    'The earliest accounts of the {title} disagree on almost every detail except its name.',
    'Scholars in {country} often compare it with the {link}, although the two arose separately.',
    'Interest faded for a generation and returned when a box of notes turned up in {laterYear}.',
    'A catalogue of {count} entries is still the usual starting point for new work.',
    'Later writers saw in it an answer to the questions that the {link} had raised.',
    'Much of what was once believed has been corrected by patient work in regional archives.',
    'Visitors tend to remember the story behind it longer than the facts themselves.',
    'No single explanation has won general support, and new ones appear every few years.',
  ],
  facts: [
    ['Country', '{country}'],
    ['First recorded', '{year}'],
    ['See also', '{link}'],
  ],
  mainArticle: 'Main article: {link}',
  caption: 'The landscape in which the {title} was first recorded',
  reference: '*Notes on the {title}* ({laterYear}), chapter',
  origin: 'This article was generated for testing. Its subject does not exist.',
};

const tr: Phrases = {
  countries:
    'Portekiz Norveç Japonya Şili Kenya Kanada Mısır Hindistan Peru Macaristan Fas İrlanda'.split(
      ' ',
    ),
  description: '{country} kökenli {meaning}',
  openings: [
    '**{title}**, ilk kez {year} yılında {country} kaynaklarında anlatılan {meaning}.',
    '**{title}** (diğer adıyla Eski {name}), {year} yılından beri bilinen {country} kökenli {meaning}.',
    '**{title}**, {year} yılında kayda geçen ve {count} araştırmada anılan {country} kökenli {meaning}.',
  ],
  details: [
    [
      'Adı, {laterYear} yılında {count} kenti dolaşan gezici bir sergiyle geniş çevrelerce duyuldu.',
      'Konuyla ilgili {laterYear} yılında yapılan taramada çoğu mektuplardan gelen {count} anlatı toplandı.',
    ],
    [
      'Küçük gözlemlerin bütün bir alanı nasıl değiştirebildiğine örnek olarak bugün de anlatılır.',
      'Kökeni, iki üniversite arasında yıllardır süren dostça bir tartışmanın konusudur.',
    ],
  ],
  headings: ['Arka plan', 'Tarihçe', 'Özellikleri', 'Araştırmalar', 'İlk tepkiler', 'Mirası'],
  sentences: [
    '{title} hakkındaki en eski anlatılar, adı dışında hemen her ayrıntıda birbirinden ayrılır.',
    'Araştırmacılar onu sık sık {link} ile karşılaştırır; oysa ikisi birbirinden bağımsız doğmuştur.',
    'Bir kuşak boyunca azalan ilgi, {laterYear} yılında bir kutu notun bulunmasıyla yeniden canlandı.',
    'Yeni çalışmalar bugün de çoğunlukla {count} maddelik bir katalogdan yola çıkar.',
    'Sonraki yazarlar onda, {link} ile gündeme gelen soruların yanıtını gördü.',
    'Eskiden doğru sayılan pek çok bilgi, yerel arşivlerdeki sabırlı çalışmaların ışığında düzeltildi.',
    'Ziyaretçilerin aklında çoğu zaman bilgilerden çok arkasındaki öykü kalır.',
    'Hiçbir açıklama genel kabul görmemiştir ve birkaç yılda bir yenileri ortaya atılır.',
  ],
  facts: [
    ['Ülke', '{country}'],
    ['İlk kayıt', '{year}'],
    ['Ayrıca bakınız', '{link}'],
  ],
  mainArticle: 'Ana madde: {link}',
  caption: '{title} ilk kez bu yörede kayda geçti',
  reference: '*{title} Üzerine Notlar* ({laterYear}), bölüm',
  origin: 'Bu madde deneme amacıyla üretilmiştir. Konusu gerçek değildir.',
};

export const PHRASES: Record<Language, Phrases> = { en, tr };
