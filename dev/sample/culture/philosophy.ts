import type { Subject } from '../subject';

export const philosophy: Subject[] = [
  {
    topic: 'philosophy-and-religion',
    picture: { icons: ['sailboat', 'wood', 'hammer'], colours: ['#0d5c8c', '#082032'] },
    en: {
      title: 'Ship of Theseus',
      redirects: ["Theseus's paradox"],
      description: 'Thought experiment about identity',
      lead: 'The **Ship of Theseus** is an ancient puzzle that asks whether a thing is still the same after every one of its parts has been replaced. The Greek writer Plutarch recorded it about 1,900 years ago. Philosophers have yet to agree on an answer.',
      sections: [
        {
          heading: 'The story',
          parts: [
            'According to Plutarch, the Athenians preserved the vessel in which their hero had sailed home from Crete after defeating the Minotaur. Whenever a plank decayed, they put a sound one in its place. In time the ship became a favourite example among philosophers, some of whom held that it was the same ship and some that it was not.',
          ],
        },
        {
          heading: 'A second ship',
          parts: [
            'In the seventeenth century Thomas Hobbes made the problem harder. Suppose that someone kept all the old planks and fitted them together again in their original order. There would now be two ships, one with an unbroken history and one with the original material. Each has a good claim, yet they cannot both be the one ship.',
          ],
        },
        {
          heading: 'Everyday cases',
          parts: [
            "The puzzle turns up far from any harbour. Japan's Ise Shrine is rebuilt from new timber every twenty years, yet is revered as ancient. A [[Jazz|jazz]] orchestra may keep its name after all its founders have gone. Even the human body replaces many of its cells, while its owner goes on feeling like the same person.",
          ],
        },
      ],
    },
    tr: {
      title: "Theseus'un gemisi",
      redirects: ['Theseus paradoksu'],
      description: 'Özdeşlik üzerine bir düşünce deneyi',
      lead: "**Theseus'un gemisi**, bütün parçaları tek tek değiştirilen bir nesnenin hâlâ aynı nesne olup olmadığını soran antik bir felsefe bilmecesidir. Yunan yazar Plutarkhos bu soruyu yaklaşık 1.900 yıl önce kaydetmiştir. Filozoflar yanıtı üzerinde hâlâ uzlaşabilmiş değildir.",
      sections: [
        {
          heading: 'Öykü',
          parts: [
            "Plutarkhos'a göre Atinalılar, kahramanlarının Minotor'u yendikten sonra Girit'ten döndüğü gemiyi özenle saklıyor, çürüyen her tahtanın yerine sağlamını çakıyordu. Gemi zamanla filozofların gözde örneği hâline geldi: Kimileri onun aynı gemi olarak kaldığını, kimileri ise artık başka bir gemi olduğunu savunuyordu.",
          ],
        },
        {
          heading: 'İkinci gemi',
          parts: [
            'Thomas Hobbes 17. yüzyılda soruyu daha da güçleştirdi. Biri sökülen bütün tahtaları saklayıp eski düzeniyle yeniden birleştirse ortada iki gemi olurdu: Birinin geçmişi kesintisiz, ötekinin malzemesi özgündür. İkisinin de asıl gemi sayılmak için geçerli bir gerekçesi vardır, ama ikisi birden aynı gemi olamaz.',
          ],
        },
        {
          heading: 'Gündelik örnekler',
          parts: [
            "Bu bilmece limanlardan çok uzakta da karşımıza çıkar. Japonya'daki İse Tapınağı yirmi yılda bir yeni keresteyle baştan yapılır, yine de kadim sayılır. Bir [[Caz|caz]] orkestrası, kurucularından kimse kalmasa da adını sürdürebilir. İnsan da hücrelerinin birçoğu yenilendiği hâlde kendini aynı kişi olarak görür.",
          ],
        },
      ],
    },
  },
  {
    topic: 'philosophy-and-religion',
    picture: null,
    en: {
      title: 'Rumi',
      redirects: ['Mevlana', 'Jalal al-Din Rumi'],
      description: 'Sufi poet and mystic (1207–1273)',
      lead: '**Rumi** (1207–1273) was a Sufi poet of Konya whose verses on love are read around the world and whose followers became the whirling dervishes. He wrote mainly in Persian, and his *Masnavi* runs to about 25,000 couplets. In Turkey he is known as Mevlânâ, “our master”.',
      facts: [
        ['Born', '30 September 1207'],
        ['Died', '17 December 1273, Konya'],
        ['Main language', 'Persian'],
        ['Works', '*Masnavi*, *Divan-i Shams*'],
      ],
      sections: [
        {
          heading: 'Scholar into poet',
          parts: [
            "Rumi's family left Central Asia when he was a boy and, after years of travel, settled in the Seljuk capital of Konya. He was a respected teacher of religion there when, in 1244, he met the wandering dervish Shams of Tabriz. Their friendship, and his grief when Shams vanished, released a flood of poetry.",
          ],
        },
        {
          heading: 'The Masnavi',
          parts: [
            'The poem opens with a reed flute lamenting that it was cut from the reed bed, an image of the soul far from its source. Six books of tales follow. In one, people feel an elephant in a dark room, and each takes it for something different: a water pipe, a fan or a pillar.',
          ],
        },
        {
          heading: 'The whirling ceremony',
          parts: [
            'After his death, his followers and his son Sultan Walad organised the Mevlevi order. In its ceremony, the sema, dervishes turn with the right palm raised to heaven and the left facing the earth. Although it takes long training, like [[Ballet|ballet]], it is a form of prayer. Konya commemorates him with it every December.',
          ],
        },
      ],
    },
    tr: {
      title: 'Mevlânâ Celâleddîn-i Rûmî',
      redirects: ['Mevlana', 'Mevlânâ'],
      description: 'Mutasavvıf ve şair (1207-1273)',
      lead: "**Mevlânâ Celâleddîn-i Rûmî** (1207-1273), aşk üzerine şiirleri bütün dünyada okunan, Konya'da yaşamış ve semazenlere esin vermiş mutasavvıftır. Yapıtlarının çoğunu Farsça yazmıştır; *Mesnevî* yaklaşık 25.000 beyitten oluşur. Mevlânâ unvanı “efendimiz” anlamına gelir.",
      facts: [
        ['Doğumu', '30 Eylül 1207'],
        ['Ölümü', '17 Aralık 1273, Konya'],
        ['Başlıca yazı dili', 'Farsça'],
        ['Yapıtları', '*Mesnevî*, *Dîvân-ı Kebîr*'],
      ],
      sections: [
        {
          heading: 'Müderrislikten şairliğe',
          parts: [
            "Ailesi, o daha çocukken Orta Asya'dan ayrıldı ve yıllar süren bir yolculuğun ardından Selçuklu başkenti Konya'ya yerleşti. Mevlânâ, 1244'te gezgin derviş Şems-i Tebrîzî ile karşılaştığında kentin saygın müderrislerindendi. Bu dostluk ve Şems'in ortadan kaybolmasıyla duyduğu özlem, onu binlerce şiir söyleyen bir şaire dönüştürdü.",
          ],
        },
        {
          heading: 'Mesnevî',
          parts: [
            'Yapıt, kamışlıktan koparıldığı için inleyen neyin yakınmasıyla açılır; ney, aslından uzak düşen ruhun simgesidir. Ardından altı cilt boyunca iç içe öyküler gelir. Bunlardan birinde, karanlık bir odadaki file dokunan insanların her biri onu başka bir şeye benzetir: kimi oluğa, kimi yelpazeye, kimi de direğe.',
          ],
        },
        {
          heading: 'Sema',
          parts: [
            "Mevlevilik, ölümünden sonra müritleri ve oğlu Sultan Veled eliyle örgütlendi. Semazenler, sağ avuçları göğe, sol avuçları yere bakacak biçimde döner. Sema, [[Bale|bale]] gibi uzun bir eğitim gerektirse de bir gösteri değil, ibadettir. Mevlânâ her yıl aralık ayında Konya'da Şeb-i Arûs törenleriyle anılır.",
          ],
        },
      ],
    },
  },
];
