import { MOST_HIGHLIGHTS_IN_ARTICLE } from '@learning-feed/core/highlight/highlight';
import { LONGEST_NOTE } from '@learning-feed/core/sync/kinds/highlight';
import type { Messages } from '../en';
import { common } from './common';

export const highlight: Messages['highlight'] = {
  selectSentence: (opening) => `Cümleyi seç: ${opening}`,
  selectMatch: 'Bu cümleyi seç',
  selected: (passage) => `Seçildi: ${passage}`,
  tools: 'Seçili bölüm',
  takePrevious: { shown: 'Önceki', spoken: 'Önceki cümleyi ekle' },
  takeNext: { shown: 'Sonraki', spoken: 'Sonraki cümleyi ekle' },
  dropFirst: { shown: 'İlk', spoken: 'İlk cümleyi çıkar' },
  dropLast: { shown: 'Son', spoken: 'Son cümleyi çıkar' },
  note: 'Not',
  addNote: 'Not ekle',
  saveNote: 'Notu kaydet',
  joined: 'Bu not iki cihazda düzenlendi; iki metin de burada.',
  actions: {
    highlight: 'Vurgula',
    remove: 'Kaldır',
    askLater: 'Sonra sor',
    stopAsking: 'Artık sorma',
    share: 'Paylaş',
    copy: 'Kopyala',
  },
  savedArticle: 'Vurgulandı. Madde kitaplığına kaydedildi.',
  removed: 'Vurgu kaldırıldı',
  willAsk: 'Vurgulandı. Yarın soru olarak karşına çıkacak.',
  wontAsk: 'Bu bölüm artık sorulmayacak',
  copied: 'Metin kopyalandı',
  gone: 'Bu bölüm değiştirilmiş ya da çıkarılmış. Vurguladığın metin kitaplığında duruyor.',
  discardQuestion: 'Değişiklikler silinsin mi?',
  discard: 'Sil',
  problems: {
    longNote: `Bir not en çok ${common.number(LONGEST_NOTE)} karakter olabilir. Kaydetmek için kısalt.`,
    longQuote: 'Bu bölüm vurgulamak için çok uzun. Bir cümleyi çıkar.',
    tooMany: `Bir maddede en çok ${MOST_HIGHLIGHTS_IN_ARTICLE} vurgu olabilir. Yenisi için birini kaldır.`,
    notStored: common.writeFailed,
    noQuestion: 'Bu bölümden iyi bir soru çıkmıyor. İçinde tarih ya da sayı geçen bir bölüm dene.',
    longQuestion: 'Bu bölüm bir soru için çok uzun. Bir cümleyi çıkar.',
    notCopied: 'Metin kopyalanamadı. Yeniden dene.',
  },
};
