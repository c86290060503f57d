import type { Subject } from '../subject';

export const surveys: Subject[] = [
  {
    topic: 'architecture',
    picture: {
      icons: ['classical-building', 'triangular-ruler', 'brick'],
      colours: ['#fed7aa', '#c2410c'],
    },
    en: {
      title: 'Architecture',
      description: 'Art of designing buildings',
      lead: '**Architecture** is the art of designing buildings, and a close partner of [[Engineering|engineering]]. The oldest surviving book on it, by the Roman Vitruvius, asks that a building be strong, useful and beautiful. How those three are weighed has differed with every climate, material and faith.',
      sections: [
        {
          heading: 'The first monuments',
          parts: [
            { main: ['Göbekli Tepe'] },
            'People raised carved pillars before they had pottery, metal or the wheel. Such work needed a plan, many hands, and food for all of them.',
          ],
        },
        {
          heading: 'Building with the land',
          parts: [
            { main: ['Cappadocia', 'Inca Empire'] },
            'Where rock is soft, homes and churches have been dug and not built. Where it is hard, masons have fitted blocks so closely that no mortar is needed.',
          ],
        },
        {
          heading: 'Domes and vaults',
          parts: [
            { main: ['Mimar Sinan', 'Sagrada Família'] },
            'A masonry roof pushes outward as well as down. Architects have hidden that thrust in half-domes and buttresses, or leaned their columns to meet it, using [[Mathematics|geometry]] and hanging models to find the shape.',
          ],
        },
        {
          heading: 'Standing up to nature',
          parts: [
            { main: ['Earthquake', '1915 Çanakkale Bridge'] },
            'Steel and concrete allow spans and heights that stone never could. A modern structure is designed to sway in a storm or a tremor, because one that cannot bend will break.',
          ],
        },
      ],
    },
    tr: {
      title: 'Mimarlık',
      description: 'Yapı tasarlama sanatı',
      lead: '**Mimarlık**, [[Mühendislik|mühendislikle]] iç içe olan yapı tasarlama sanatıdır. Bu konuda günümüze ulaşan en eski kitabın yazarı Romalı Vitruvius, bir yapının sağlam, kullanışlı ve güzel olmasını ister. Bu üçünün dengesi iklime, malzemeye ve inanca göre değişmiştir.',
      sections: [
        {
          heading: 'İlk anıtlar',
          parts: [
            { main: ['Göbeklitepe'] },
            'İnsanlar çömleği, madeni ve tekerleği tanımadan önce kabartmalı dikilitaşlar dikti. Böyle bir iş için bir plan, pek çok el ve hepsine yetecek yiyecek gerekiyordu.',
          ],
        },
        {
          heading: 'Araziyle birlikte yapmak',
          parts: [
            { main: ['Kapadokya', 'İnka İmparatorluğu'] },
            'Kayanın yumuşak olduğu yerlerde evler ve kiliseler örülmedi, oyuldu. Sert olduğu yerlerde ustalar blokları harç gerektirmeyecek kadar sıkı birleştirdi.',
          ],
        },
        {
          heading: 'Kubbeler ve tonozlar',
          parts: [
            { main: ['Mimar Sinan', 'La Sagrada Família'] },
            'Kâgir bir örtü yalnızca aşağı değil, yanlara da bastırır. Mimarlar bu yükü yarım kubbelere ve payandalara gizlemiş ya da sütunları ona göre eğmiş; doğru biçimi [[Matematik|geometriyle]] ve asma maketlerle bulmuştur.',
          ],
        },
        {
          heading: 'Doğaya dayanmak',
          parts: [
            { main: ['Deprem', '1915 Çanakkale Köprüsü'] },
            'Çelik ve beton, taşın ulaşamayacağı açıklıklara ve yüksekliklere izin verir. Modern bir yapı fırtınada ve sarsıntıda salınacak biçimde tasarlanır; çünkü esnemeyen kırılır.',
          ],
        },
      ],
    },
  },
  {
    topic: 'literature',
    picture: { icons: ['books', 'fountain-pen', 'candle'], colours: ['#fbcfe8', '#9d174d'] },
    en: {
      title: 'Literature',
      description: 'Art of the written word',
      lead: '**Literature** is writing that is valued as art. The oldest long poem that survives, the *Epic of Gilgamesh*, was pressed into clay nearly four thousand years ago. Stories and songs are older still, and many were handed down by memory for centuries before anyone wrote them out.',
      sections: [
        {
          heading: 'Writing it down',
          parts: [
            { main: ['Rosetta Stone', 'Orkhon inscriptions', 'Library of Alexandria'] },
            'What was cut in stone has lasted, even where its script was forgotten and had to be deciphered. What was written on papyrus lived only as long as someone kept copying it.',
          ],
        },
        {
          heading: 'Poetry',
          parts: [
            { main: ['Rumi', 'Haiku'] },
            'Rhythm makes words easy to remember, so nearly every literature begins in verse. A poem may run to twenty-five thousand couplets, or stop after seventeen syllables.',
          ],
        },
        {
          heading: 'Drama',
          parts: [
            { main: ['Karagöz and Hacivat'] },
            'Plays reached people who could not read. Popular theatre kept a stock of familiar characters, and left the performer free to mock the news of the day.',
          ],
        },
        {
          heading: 'The novel',
          parts: [
            { main: ['Printing press', 'Don Quixote'] },
            'Cheap books made reading a private pleasure, and a long story in prose suited it. One of the first great novels is about a man who has read too many of them.',
          ],
        },
      ],
    },
    tr: {
      title: 'Edebiyat',
      description: 'Söz ve yazı sanatı',
      lead: '**Edebiyat**, sanat değeri taşıyan sözlü ve yazılı eserlerin bütünüdür. Günümüze ulaşan en eski uzun şiir olan *Gılgamış Destanı*, yaklaşık dört bin yıl önce kil tabletlere yazılmıştır. Masallar ve türküler daha da eskidir; birçoğu yazıya geçmeden önce yüzyıllarca dilden dile aktarılmıştır.',
      sections: [
        {
          heading: 'Yazıya geçiş',
          parts: [
            { main: ['Rosetta Taşı', 'Orhun Yazıtları', 'İskenderiye Kütüphanesi'] },
            'Taşa kazınanlar, yazısı unutulup yeniden çözülmek zorunda kalsa bile bugüne ulaştı. Papirüse yazılanlar ise ancak birileri kopyalamayı sürdürdükçe yaşadı.',
          ],
        },
        {
          heading: 'Şiir',
          parts: [
            { main: ['Mevlânâ Celâleddîn-i Rûmî', 'Haiku'] },
            'Ritim sözü akılda tuttuğundan hemen her edebiyat şiirle başlar. Bir şiir yirmi beş bin beyit de sürebilir, on yedi hecede de bitebilir.',
          ],
        },
        {
          heading: 'Tiyatro',
          parts: [
            { main: ['Karagöz ve Hacivat'] },
            'Oyunlar okuma bilmeyenlere de ulaşırdı. Halk tiyatrosu tanıdık tiplere dayanır, günün olaylarını alaya almayı ise oynatanın ustalığına bırakırdı.',
          ],
        },
        {
          heading: 'Roman',
          parts: [
            { main: ['Matbaa', 'Don Kişot'] },
            'Ucuzlayan kitaplar okumayı kişisel bir zevke dönüştürdü; uzun düzyazı anlatılar da buna çok uygundu. İlk büyük romanlardan biri, bunlardan gereğinden fazla okumuş bir adamı anlatır.',
          ],
        },
      ],
    },
  },
];
