import type { Messages } from '../en';

export const quiz: Messages['quiz'] = {
  quiz: 'Test',
  practice: 'Test · alıştırma',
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
  verdict: { right: 'Doğru', wrong: 'Yanlış' },
  reread: 'Yeniden oku',

  leaveTitle: 'Testten çıkılsın\u00a0mı?',
  leaveText: 'Kazandığın XP sende kalır. Bugün çözeceğin diğer testler alıştırma sayılır.',
  leave: 'Çık',

  score: (right, total) => `${total} soruda ${right} doğru`,
  praise: { all: 'Hepsi doğru', most: 'Aklında kalmış', few: 'Bir daha göz at' },
  result: { right: 'Doğru', wrong: 'Yanlış. Yeniden oku' },
  noXp: 'Bu bir alıştırmaydı. Yalnızca günün ilk testi XP kazandırır.',
  record: (percent, quizzes) => `${quizzes} testte ${percent} doğru`,
  done: 'Bitti',

  review: 'Günlük tekrar',
  due: (count) => `Günlük tekrar · ${count} madde`,
  nothingDue: 'Bugün bekleyen yok',
  reviewDone: 'Bugünlük tamam',
  reviewInvitation: 'Okuduğun aklında kalsın',
  reviewHint: (most) =>
    `Okuduğun madde önce ertesi gün, sonra giderek daha seyrek sorulur. Günde en çok ${most} soru.`,
  reviewOutcome: 'Bildiklerini daha seyrek, bilemediklerini daha sık soracağız.',
};
