import type { Subject } from '../subject';

export const foodAndDrink: Subject[] = [
  {
    topic: 'food-and-drink',
    picture: { icons: ['hot-beverage', 'nazar-amulet'], colours: ['#c8553d', '#4f1d16'] },
    en: {
      title: 'Turkish coffee',
      description: 'Unfiltered coffee brewed in a small pot',
      lead: '**Turkish coffee** is finely ground coffee simmered in a long-handled pot and served unfiltered. It is known for the grounds left in the cup, which are read to tell fortunes. It became popular in Istanbul in the sixteenth century. UNESCO recognised its traditions in 2013.',
      sections: [
        {
          heading: 'Brewing',
          parts: [
            'The name refers to a method rather than a kind of bean. Coffee ground as fine as flour is stirred into cold water in a pot called a cezve, with any sugar added at the start. It is heated slowly until the foam rises, then served with water and often Turkish delight or [[Chocolate|chocolate]].',
          ],
        },
        {
          heading: 'The coffee house',
          parts: [
            "According to the chronicler Peçevi, two men from Aleppo and Damascus opened Istanbul's first coffee houses in about 1555. Customers came to talk, hear poetry, play backgammon and, later, watch [[Karagöz and Hacivat]]. So much of the talk was about politics that several sultans tried to close the houses, never with lasting success.",
          ],
        },
        {
          heading: 'Customs',
          parts: [
            "A proverb holds that one cup is remembered with gratitude for forty years. When a suitor's family comes to ask for a woman's hand, she may put salt in his cup to test his good humour. The drink has even shaped the language: *kahvaltı*, the Turkish word for breakfast, means the meal taken before coffee.",
          ],
        },
      ],
    },
    tr: {
      title: 'Türk kahvesi',
      description: 'Cezvede pişirilen telveli kahve',
      lead: "**Türk kahvesi**, ince çekilmiş kahvenin cezvede pişirilmesiyle hazırlanan içecektir. Fincanın dibinde kalan telvesinden fal bakılmasıyla bilinir. On altıncı yüzyılda İstanbul'da yaygınlaşmıştır. UNESCO, geleneği 2013'te listesine almıştır.",
      sections: [
        {
          heading: 'Pişirilmesi',
          parts: [
            'Bu ad bir çekirdek türünü değil, bir pişirme yöntemini anlatır. Un inceliğinde öğütülen kahve cezvede soğuk suyla karıştırılır. Şeker baştan katıldığı için konuğa sade mi, orta mı, şekerli mi istediği önceden sorulur. Köpüğü kabarınca ateşten alınır; yanında su, çoğu kez de lokum ya da [[Çikolata|çikolata]] verilir.',
          ],
        },
        {
          heading: 'Kahvehaneler',
          parts: [
            "Tarihçi Peçevî'ye göre İstanbul'un ilk kahvehanelerini 1555 dolaylarında, biri Halepli, öteki Şamlı iki kişi Tahtakale'de açtı. Buralarda sohbet edilir, şiir dinlenir, tavla oynanırdı; sonraları [[Karagöz ve Hacivat]] da seyredilir oldu. Söz sık sık siyasete geldiğinden birkaç padişah kahvehaneleri kapatmayı denedi, ancak yasakların hiçbiri kalıcı olmadı.",
          ],
        },
        {
          heading: 'Gelenekler',
          parts: [
            'Atasözüne göre bir fincan kahvenin kırk yıl hatırı vardır. Kız isteme törenlerinde gelin adayı, sabrını sınamak için damat adayının fincanına tuz koyabilir. İçecek dilde de iz bırakmıştır: Kahverengi adını ondan alır, *kahvaltı* sözcüğü ise kahveden önce yenen yemek anlamındaki “kahve altı” sözünden gelir.',
          ],
        },
      ],
    },
  },
  {
    topic: 'food-and-drink',
    picture: {
      icons: ['chocolate-bar', 'hot-pepper', 'glass-of-milk'],
      colours: ['#b8f2e6', '#3aa99f'],
    },
    en: {
      title: 'Chocolate',
      description: 'Food made from cacao seeds',
      lead: '**Chocolate** is a sweet made from the seeds of a tropical tree, which the Aztecs valued so highly that they used them as money. People in what is now Ecuador were already using cacao about 5,300 years ago. For most of its history it was a drink, often a bitter one.',
      sections: [
        {
          heading: 'From pod to paste',
          parts: [
            "Cacao pods sprout straight from the trunk of the tree, from flowers pollinated by tiny midges. The seeds are scooped out with their sweet white pulp and left to ferment for several days. They are then dried, roasted like the beans for [[Turkish coffee|coffee]] and ground to a paste. Most of the world's crop grows in West Africa.",
          ],
        },
        {
          heading: 'From cup to bar',
          parts: [
            'The Maya and Aztecs drank it frothy, flavoured with chilli or vanilla, and Europeans added sugar. The English firm of Fry is usually credited with the first solid bar, in 1847. In Switzerland, Daniel Peter added milk in 1875, and four years later Rodolphe Lindt found that long stirring made the gritty mixture smooth.',
          ],
        },
        {
          heading: 'Why it snaps',
          parts: [
            'Cocoa butter can set into six kinds of crystal, and only one gives a glossy bar with a clean snap. Makers encourage it by warming and cooling the mixture with care, a process called tempering. That crystal melts at about 34 °C, so the bar stays firm in a room but turns liquid on the tongue.',
          ],
        },
      ],
    },
    tr: {
      title: 'Çikolata',
      description: 'Kakao çekirdeğinden yapılan yiyecek',
      lead: "**Çikolata**, Azteklerin para yerine kullanacak kadar değer verdiği tropikal çekirdeklerden yapılan, dünyanın en sevilen tatlı yiyeceklerinden biridir. Bugünkü Ekvador'da kakaodan yaklaşık 5.300 yıl önce yararlanılıyordu. Tarihinin büyük bölümünde, çoğu kez acı bir içecek olarak tüketilmiştir.",
      sections: [
        {
          heading: 'Meyveden ezmeye',
          parts: [
            "Kakao meyveleri doğrudan ağacın gövdesinde, minik sineklerin tozlaştırdığı çiçeklerden gelişir. Çekirdekler, çevrelerindeki tatlı beyaz özle birlikte çıkarılıp birkaç gün mayalanmaya bırakılır. Ardından kurutulur, [[Türk kahvesi|kahve]] çekirdeği gibi kavrulur ve öğütülerek ezme hâline getirilir. Dünyadaki kakaonun büyük bölümü günümüzde Batı Afrika'da yetiştirilmektedir.",
          ],
        },
        {
          heading: 'Fincandan tablete',
          parts: [
            "Mayalar ve Aztekler onu köpürterek, acı biber ya da vanilyayla içerdi; şekeri Avrupalılar ekledi. İlk tableti 1847'de İngiliz Fry firmasının ürettiği kabul edilir. İsviçre'de Daniel Peter 1875'te karışıma süt kattı; dört yıl sonra Rodolphe Lindt, uzun süre karıştırmanın pütürlü hamuru pürüzsüzleştirdiğini buldu.",
          ],
        },
        {
          heading: 'Temperleme',
          parts: [
            'Kakao yağı altı farklı kristal biçiminde katılaşabilir; bunlardan yalnızca biri parlak ve çıt diye kırılan bir tablet verir. Ustalar bu kristali elde etmek için karışımı dikkatle ısıtıp soğutur. Yaklaşık 34 derecede eriyen bu yapı sayesinde çikolata oda sıcaklığında katı kalır, ağızda ise hemen erir.',
          ],
        },
      ],
    },
  },
];
