import type { Messages } from '../en';

const span = (days: number): string => (days % 7 === 0 ? `${days / 7} hafta` : `${days} gün`);
const ago = (days: number): string => (days === 1 ? 'dün' : `${span(days)} önce`);

export const quiz: Messages['quiz'] = {
  quiz: 'Test',
  practice: 'Test · alıştırma',
  resume: 'Teste devam et',
  locked: '5 madde okuyunca açılır',
  invitation: 'Okuduklarından beş soru',
  invitationHint: (xp) => `Günün ilk testinde her doğru yanıt ${xp} XP kazandırır.`,

  place: (number, total) => `Soru ${number} / ${total}`,
  ask: {
    title: 'Hangisi anlatılıyor?',
    description: 'Hangi tanım doğru?',
    person: 'Kim?',
    place: 'Neresi?',
    name: 'Hangisi?',
    term: 'Hangi sözcük?',
    year: 'Ne zaman?',
    quantity: 'Hangi sayı?',
  },
  options: 'Seçenekler',
  option: {
    right: (text) => `${text}, doğru yanıt`,
    wrong: (text) => `${text}, senin yanıtın, yanlış`,
  },
  verdict: { right: 'Doğru', wrong: 'Yanlış', dropped: 'Sayılmadı' },
  covered: 'Yanıtlayınca görsel açılır',
  origin: {
    article: (days) => `Bunu ${ago(days)} okudun`,
    passage: (days) => `Bunu ${ago(days)} vurguladın`,
  },
  comesBack: (days) => (days > 1 ? `${span(days)} sonra yine sorulur` : 'Yarın yine sorulur'),
  learned: 'Öğrendin, artık sorulmayacak',
  drop: 'Hatalı soru',
  dropped: 'Bu soru bir daha sorulmayacak. Yanlış sayılmadı.',
  stop: 'Artık sorma',
  stopped: 'Artık sorulmayacak',

  leaveTitle: 'Testten çıkılsın\u00a0mı?',
  leaveText: 'Kazandığın XP sende kalır. Bugün çözeceğin diğer testler alıştırma sayılır.',
  leave: 'Çık',

  score: (right, total) => `${total} soruda ${right} doğru`,
  praise: { all: 'Hepsi doğru', most: 'Aklında kalmış', few: 'Bir daha göz at' },
  result: { right: 'Doğru', wrong: 'Yanlış. Yeniden oku' },
  noXp: 'Bu bir alıştırmaydı. Yalnızca günün ilk testi XP kazandırır.',
  practiceOutcome: 'Bu bir alıştırmaydı, XP kazandırmaz.',
  practiceOver: 'Bu alıştırma bitti. Kapatıp yenisini başlatabilirsin.',
  allDropped: 'Soru kalmadı',
  record: (percent, quizzes) => `${quizzes} testte ${percent} doğru`,
  done: 'Bitti',

  review: 'Günlük tekrar',
  due: (count) => `Günlük tekrar · ${count} soru`,
  nothingDue: 'Bugün soru yok',
  reviewDone: 'Bugünlük tamam',
  reviewInvitation: 'Okuduğun aklında kalsın',
  reviewHint: 'Her gün birkaç soruyla okuduklarını pekiştir.',
  nextQuestions: (days) => `Sıradaki tekrar ${days > 1 ? `${span(days)} sonra` : 'yarın'}.`,
  keptUp: (count, most) => `${count} maddenin tekrarı sürüyor. Günde en çok ${most} soru sorulur.`,
  waiting: (count, perDay, kept) =>
    `Okuduğun ${count} madde henüz sorulmadı. Her gün yaklaşık ${perDay} yeni madde eklenir; en yeni ${kept} madde sırasını bekler.`,
  reviewOutcome: 'Bildiklerini daha seyrek, bilemediklerini daha sık soracağız.',
};
