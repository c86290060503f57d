import type { Messages } from '../en';

export const path: Messages['path'] = {
  follow: 'Takip et',
  following: 'Takip ediliyor',
  explore: 'Konuları keşfet',
  see: 'Rotayı gör',

  name: 'Rota',
  length: (count) => `Rota · ${count} madde`,
  building: 'Adımlar seçiliyor…',
  read: (read, all) => `${read}/${all} okundu`,
  remembered: (count) => `${count} madde aklında`,
  step: (number) => `${number}. adım`,
  stepRead: (number) => `${number}. adım, okundu`,
  stepRemembered: 'Aklında kaldı',
  showRead: (count) => `Okuduğun ${count} adımı göster`,
  next: 'Sıradaki',
  readNext: 'Sıradaki adımı oku',
  startWith: (title) => `Başla: ${title}`,
  continueWith: (title) => `Devam et: ${title}`,
  quiz: 'Test',

  edit: 'Düzenle',
  done: 'Bitti',
  removeStep: (title) => `Rotadan çıkar: ${title}`,
  stepRemoved: 'Rotadan çıkarıldı',
  unfollow: 'Takibi bırak',
  unfollowed: 'Takibi bıraktın',

  nextOn: (title) => `${title} rotasında sıradaki`,
  lastOn: (title) => `${title} rotasının son adımı`,
  finishedOn: (title) => `${title} rotasını tamamladın`,
  seeLearned: 'Öğrendiklerini gör',
  finished: 'Rota tamamlandı',
  learned: 'Öğrendiklerin',
  goDeeper: 'Derinleş',

  stepOf: (number, title) => `${title} rotanda ${number}. adım`,
  near: (title) => `${title} rotana yakın`,
  feedEnd: 'Bu rotanın kartları bitti',
  feedEndHint: 'Adımları bitirince on maddeyle daha derinleşebilirsin.',

  problems: {
    gone: {
      title: 'Bu konuyu takip etmiyorsun',
      hint: 'Rota oluşturmak için bir madde aç ve “Takip et” düğmesine dokun.',
    },
    thin: {
      title: 'Bu madde bir rota için yetersiz',
      hint: 'İçinde çok az bağlantı var. Daha geniş bir konuyu takip etmeyi dene.',
    },
    noMore: {
      title: 'Bu konuda başka adım kalmadı',
      hint: 'Adımlarından birini açıp onu takip edebilirsin.',
    },
    tooMany: {
      title: 'Daha fazla konu takip edemezsin',
      hint: 'Yer açmak için rotalarından birini bırak. Hepsi Ara sekmesinde.',
    },
    offline: { title: 'Çevrimdışısın', hint: 'Adımları bulmak için internete bağlan.' },
    unreachable: { title: "Vikipedi'ye ulaşılamadı", hint: 'Birazdan yeniden dene.' },
    unsaved: { title: 'Rota kaydedilemedi', hint: 'Cihazında biraz yer aç.' },
  },
};
