import type { Language } from '@learning-feed/core/model/language';
import type { Marked } from './subject';

/** Lines in the manner of each edition's archive. The bold link is a line's subject. */
export const DID_YOU_KNOW: Record<Language, Marked>[] = [
  {
    en: '... that an **[[Octopus|octopus]]** has three hearts and blue blood?',
    tr: '"**[[Ahtapot|Ahtapotların]]** üç kalbi vardır ve kanları mavidir."',
  },
  {
    en: '... that **[[Helium|helium]]** was found in the Sun 27 years before it was isolated on Earth?',
    tr: '"**[[Helyum]]**, Dünya\'da elde edilmesinden 27 yıl önce Güneş\'te keşfedilmiştir."',
  },
  {
    en: '... that the notebooks of **[[Marie Curie]]** *(pictured)* are still radioactive?',
    tr: '"**[[Marie Curie]]**\'nin not defterleri bugün bile radyoaktiftir."',
  },
  {
    en: '... that **[[Concorde]]** grew by as much as 25 centimetres in flight, as the air heated it?',
    tr: '"**[[Concorde]]**, uçuş sırasında ısındığı için 25 santimetreye kadar uzuyordu."',
  },
  {
    en: '... that the first game of **[[Basketball|basketball]]** was played with two peach baskets and a football?',
    tr: '"İlk **[[Basketbol|basketbol]]** maçı, iki şeftali sepeti ve bir futbol topuyla oynanmıştır."',
  },
  {
    en: '... that nearly every Olympic **[[Curling|curling]]** stone comes from one small Scottish island?',
    tr: '"Olimpiyatlarda kullanılan **[[Körling|körling]]** taşlarının neredeyse tamamı İskoçya\'daki küçük bir adadan çıkarılır."',
  },
  {
    en: '... that the Aztecs used the beans from which **[[Chocolate|chocolate]]** is made as money?',
    tr: '"Aztekler, **[[Çikolata|çikolatanın]]** ham maddesi olan kakao çekirdeklerini para olarak kullanmıştır."',
  },
  {
    en: '... that the **[[Sagrada Família]]** got its building permit 137 years after work on it began?',
    tr: '"**[[La Sagrada Família]]**, yapı ruhsatını inşaatın başlamasından 137 yıl sonra almıştır."',
  },
  {
    en: '... that **[[Mansa Musa]]** gave away so much gold in Cairo that its price stayed low for years?',
    tr: '"**[[Mansa Musa]]** Kahire\'de o kadar çok altın dağıtmıştır ki altının değeri yıllarca düşük kalmıştır."',
  },
  {
    en: '... that the **[[Berlin Wall]]** opened a day early because a spokesman misread his notes?',
    tr: '"**[[Berlin Duvarı]]**, bir sözcünün elindeki notu yanlış anlaması yüzünden bir gün erken açılmıştır."',
  },
  {
    en: '... that **[[Tardigrade|tardigrades]]** have survived ten days in the vacuum of space?',
    tr: '"**[[Tardigrad|Tardigradlar]]**, uzay boşluğunda on gün kaldıktan sonra yaşamaya devam edebilmiştir."',
  },
  {
    en: '... that the first server of the **[[World Wide Web]]** bore a handwritten plea not to switch it off?',
    tr: '"**[[World Wide Web]]**\'in ilk sunucusunun üzerinde, kapatılmamasını isteyen el yazısı bir not vardı."',
  },
];
