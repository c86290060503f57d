import type { Messages } from '../en';
import { common } from './common';

export const progress: Messages['progress'] = {
  dailyGoal: (read, goal) => `Günlük hedef: ${read}/${goal} okundu`,
  today: (read, goal) => `Bugün ${read}/${goal}`,
  earned: (xp) => `+${xp} XP`,
  goalMet: 'Hedefe ulaştın',
  toGo: (left) => `${['Bir', 'İki', 'Üç', 'Dört', 'Beş'][left - 1]} madde kaldı`,
  startStreak: 'Hedefi tamamla, bir seri başlat.',
  extendStreak: (days) => `Hedefi tamamla, seriyi ${days} güne çıkar.`,
  keepStreak: 'Seriyi sürdürmek için yarın yine gel.',
  gains: (streak, xp) => `${streak} günlük seri · +${xp} XP`,
  streak: 'Günlük seri',
  bestStreak: 'En uzun seri',
  xp: 'XP',
  chart: 'Son 14 gün',
  chartDay: (date, read) => `${date}: ${read} madde`,
  weekdays: ['Pz', 'Pt', 'Sa', 'Ça', 'Pe', 'Cu', 'Ct'],
  remembered: 'Aklında kalanlar',
  rememberedCount: (count) => `Son sorulduğunda doğru bildiğin ${common.number(count)} madde.`,
  showMore: 'Daha fazla göster',
  otherCategory: 'Diğer',
  moreReads: (count) => `ve ${count} madde daha`,
  stopOrSwipe: 'İster mola ver, ister devam et.',
};
