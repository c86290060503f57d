import type { Messages } from '../en';
import { common } from './common';

export const account: Messages['account'] = {
  title: 'Hesap',
  pitch:
    'Giriş yap; kaydettiklerin, son okudukların, süren tekrarların ve ilerlemen tüm cihazlarında seninle olsun.',
  promptTitle: 'Öğrendiklerin seninle kalsın',
  promptText: 'Hesap açmak zorunlu değil. Her şey hesapsız da çalışır.',
  benefits: {
    library: 'Kaydettiklerin ve son okudukların her cihazında',
    streak: 'Telefonun değişse de günlük seri bozulmaz, tekrarların sürer',
    privacy: 'Şifre yok. Akışının öğrendikleri bu cihazda kalır',
  },
  signIn: 'Giriş yap',
  skip: 'Şimdilik geç',

  addressText:
    'E-postana altı haneli bir kod göndereceğiz. Hesabın yoksa kodu girdiğinde açılır. Kaydettiklerin, ilerlemen ve süren tekrarların eşitlenir.',
  lapsedText: 'Gönderdiğimiz kodun süresi doldu. Giriş yapmak için yeni bir kod iste.',
  address: 'E-posta adresi',
  addressExample: 'ad@example.com',
  addressUse: 'Adresin yalnızca giriş yapman için kullanılır.',
  sendCode: 'Kod gönder',
  codeTitle: 'E-postana bak',
  codeText: (address, minutes) =>
    `${address} adresine bir kod gönderdik. Kod ${minutes} dakika daha geçerli.`,
  code: 'Altı haneli kod',
  resend: 'Yeni kod gönder',
  resendIn: (seconds) => `${seconds} sn sonra yeni kod isteyebilirsin`,
  resent: 'Yeni kod yolda. Öncekiler artık geçersiz.',
  changeAddress: 'Başka adres kullan',
  triesLeft: (count) => `${count} deneme hakkın kaldı.`,
  problems: {
    empty: 'E-posta adresini yaz.',
    too_long: 'E-posta adresi çok uzun.',
    dotless_i: 'Adreste noktasız “ı” var. “i” mi yazacaktın?',
    not_ascii: 'Adresi ç, ğ, ö, ş, ü gibi harfler olmadan yaz.',
    malformed: 'Adresi ad@example.com biçiminde yaz.',
    invalid_code: 'Altı hanenin hepsini yaz.',
    wrong_code: 'Kod hatalı.',
    superseded_code: 'Bu kod eski bir e-postaya ait. En son geleni kullan.',
    expired_code: 'Bu kod kullanılmış ya da süresi dolmuş. Yeni kod iste.',
    no_tries_left: 'Deneme hakkın kalmadı. Yeni kod iste.',
    code_too_soon:
      'Az önce bir kod gönderdik. Kullanmadıysan onu gir; kullandıysan yenisi için bir dakika bekle.',
    too_many_codes: 'Bu adrese bugün çok fazla kod gönderildi. Yarın yeniden dene.',
    too_many_requests: 'Bu ağdan çok fazla giriş denemesi yapıldı. Bir saat sonra yeniden dene.',
    mail_failed: 'E-posta gönderilemedi. Adresi kontrol edip yeniden dene.',
    unreachable:
      'Sunucuya ulaşılamadı. Daha sonra yeniden dene; bu arada okumaya devam edebilirsin.',
    not_kept: 'Oturum bu cihaza kaydedilemedi. Biraz yer açıp yeni kod iste.',
  },
  signedInAs: (address) => `${address} ile giriş yaptın`,

  status: {
    synced: 'Her şey eşitlendi',
    syncing: 'Eşitleniyor…',
    offline: 'Çevrimdışısın. Değişiklikler bağlanınca eşitlenecek.',
    failed: 'Şu an eşitlenemiyor. Değişikliklerin burada güvende; denemeyi sürdüreceğiz.',
  },
  setAside: (count) =>
    `Sunucunun kabul etmediği ${common.number(count)} değişiklik dışında her şey eşitlendi. Bu cihazda hiçbir şey kaybolmadı.`,
  full: (count) =>
    `Hesabın dolu; ${common.number(count)} değişiklik bu cihazda bekliyor. Yer açmak için kaydettiklerinden bazılarını kaldır.`,
  syncNow: 'Şimdi eşitle',

  signOut: 'Çıkış yap',
  signOutAnyway: 'Yine de çıkış yap',
  signOutTitle: 'Çıkış yapılsın\u00a0mı?',
  signOutText: 'Verilerin bu cihazda kalır, yeniden giriş yaptığında eşitlenir.',
  unsent: (count) => `Bu cihazdaki ${common.number(count)} değişiklik henüz eşitlenmedi.`,
  signedOut: 'Çıkış yaptın. Verilerin bu cihazda duruyor.',
  expired:
    'Oturumun kapandı. Verilerin burada duruyor; eşitlemeyi sürdürmek için yeniden giriş yap.',
  expiredNotice: "Oturumun kapandı. Eşitlemeyi sürdürmek için Ayarlar'dan yeniden giriş yap.",

  delete: 'Hesabı sil',
  deleteForGood: 'Kalıcı olarak sil',
  deleteTitle: 'Hesabın silinsin\u00a0mi?',
  deleteText: (address) =>
    `${address} hesabı ve içindeki her şey sunucudan kalıcı olarak silinecek. Verilerin bu cihazda kalır.`,
  deleting: 'Siliniyor…',
  deleteFailed: 'Sunucu silme işlemini onaylamadı. Bağlantını kontrol edip yeniden dene.',
  notDeleted: 'Oturumun kapanmış olduğu için hesabın silinmedi. Yeniden giriş yapıp tekrar dene.',
  notDeletedNotice: 'Hesap silinmedi: yeniden giriş yap.',
  deleted: 'Hesap silindi. Verilerin bu cihazda duruyor.',

  choiceTitle: 'Bu cihazdaki veriler kalsın\u00a0mı?',
  readingOf: {
    another: 'Önceki bir hesaba aitler. Girişi tamamlamak için birini seç.',
    deleted: 'Ait oldukları hesap silindi; tek kopya bu cihazda.',
    guest: 'Burada başka biri de giriş yapmayı denedi; bir kısmı ona ait olabilir.',
  },
  mergeTitle: 'Bunlar benim',
  mergeText: (address) => `Kitaplık ve ilerleme ${address} hesabına eklenir.`,
  merge: 'Bu hesapla birleştir',
  freshTitle: 'Bunları istemiyorum',
  freshText: 'Cihazdan silinir, yalnızca hesabındakiler kalır.',
  fresh: 'Sıfırdan başla',
  eraseTitle: 'Bu cihazdaki veriler silinsin\u00a0mi?',
  eraseText:
    'Kitaplık, XP, günlük seri ve akışın öğrendikleri silinecek. Bir hesapta kayıtlı olmayanlar geri getirilemez.',
  onlyCopy: 'Tek kopya bu: verilerin ait olduğu hesap silindi.',
  erase: 'Sil ve sıfırdan başla',
  signInCancelled: 'Giriş yapılmadı. Bu cihazda hiçbir şey değişmedi.',
};
