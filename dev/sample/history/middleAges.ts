import type { Subject } from '../subject';

export const middleAges: Subject[] = [
  {
    topic: 'history',
    picture: { icons: ['wolf', 'horse', 'mountain'], colours: ['#3f6212', '#14290a'] },
    en: {
      title: 'Orkhon inscriptions',
      description: 'Eighth-century Turkic monuments in Mongolia',
      lead: 'The **Orkhon inscriptions** are memorial stones in central Mongolia. They were raised in 732 and 735 for the prince Kül Tigin and his brother, the ruler Bilge Khagan. They are among the oldest texts in any Turkic language, and in them a king speaks directly to his people.',
      sections: [
        {
          heading: "A ruler's warning",
          parts: [
            'The texts tell how the Göktürks lost their independence to China and won it back. Bilge Khagan boasts that he fed the hungry and clothed the poor, neither sleeping by night nor resting by day. He warns his people against sweet words and soft silks, the luxuries of the [[Silk Road]] with which their powerful neighbour lured them.',
          ],
        },
        {
          heading: 'The script',
          parts: [
            'The Old Turkic alphabet of the stones has 38 angular signs and is read from right to left. It looks a little like Scandinavian runes, although the two are unrelated. Many consonants have two forms, one for words with front vowels and one for those with back vowels. Each monument also carries a text in Chinese.',
          ],
        },
        {
          heading: 'Read again',
          parts: [
            "The Russian explorer Nikolai Yadrintsev brought the stones to scholars' attention in 1889, setting off a race to read them. The Danish linguist Vilhelm Thomsen won it in 1893, just ahead of Vasily Radlov. Among the first words that he made out were *Tengri*, meaning sky or god, and the name of the people themselves, *Türk*.",
          ],
        },
      ],
    },
    tr: {
      title: 'Orhun Yazıtları',
      redirects: ['Göktürk Yazıtları', 'Orhun Abideleri'],
      description: "Moğolistan'daki 8. yüzyıl Türk anıtları",
      lead: "**Orhun Yazıtları**, Moğolistan'da bulunan yazılı anıt taşlardır. Kül Tigin ile Bilge Kağan adına 732 ve 735 yıllarında dikilmiştir. Bir kağanın doğrudan halkına seslendiği yazıtlar, Türk dilinin en eski metinleri arasındadır.",
      sections: [
        {
          heading: 'Kağanın öğüdü',
          parts: [
            "Yazıtlar, Göktürklerin Çin egemenliğine nasıl girdiğini ve bağımsızlıklarını nasıl geri kazandığını anlatır. Bilge Kağan aç halkı doyurduğunu, çıplak halkı giydirdiğini, bu uğurda gece uyumayıp gündüz oturmadığını söyler. Halkını, güçlü komşularının tatlı sözüne ve [[İpek Yolu]]'na adını veren yumuşak kumaşına aldanmaması için uyarır; Ötüken'de kalırlarsa devletlerini sonsuza dek yaşatacaklarını da sözlerine ekler.",
          ],
        },
        {
          heading: 'Yazı',
          parts: [
            'Taşlarda kullanılan Eski Türk alfabesi 38 köşeli işaretten oluşur ve sağdan sola okunur. Görünüşü İskandinav runlarını andırsa da iki yazı arasında akrabalık yoktur. Ünsüzlerin birçoğunun, biri kalın, öteki ince ünlülerle kullanılan iki ayrı biçimi vardır; bu özellik Türkçedeki ünlü uyumunu yansıtır. Her iki anıtın birer yüzünde ayrıca Çince bir metin yer alır.',
          ],
        },
        {
          heading: 'Yeniden okunuşu',
          parts: [
            "Rus araştırmacı Nikolay Yadrintsev'in 1889'da taşları bilim dünyasına duyurması, yazıyı çözmek için bir yarış başlattı. Yarışı 1893'te, Vasili Radlof'tan az önce sonuca ulaşan Danimarkalı dil bilimci Vilhelm Thomsen kazandı. Thomsen'in ilk okuduğu sözcükler arasında, hem gök hem tanrı anlamına gelen *Tengri* ile anıtları diken halkın kendi adı olan *Türk* vardı.",
          ],
        },
      ],
    },
  },
  {
    topic: 'history',
    picture: { icons: ['crown', 'camel', 'coin'], colours: ['#047857', '#022c22'] },
    en: {
      title: 'Mansa Musa',
      redirects: ['Musa I of Mali'],
      description: 'Fourteenth-century ruler of the Mali Empire',
      lead: "**Mansa Musa** was a ruler of Mali who gave away so much gold on his pilgrimage to Mecca that the metal's value is said to have fallen in Cairo. He made the journey in 1324. He is often called the richest person in history, although his fortune cannot really be measured.",
      sections: [
        {
          heading: 'An empire of gold and salt',
          parts: [
            "Mali stretched from the Atlantic to beyond the great bend of the Niger and controlled routes from West Africa's goldfields. Caravans crossed the Sahara much as others travelled the [[Silk Road]], taking gold north and bringing salt south. Musa said that he came to power after his predecessor sailed off to explore the ocean and never returned.",
          ],
        },
        {
          heading: 'The pilgrimage',
          parts: [
            'Chroniclers describe a procession of thousands of courtiers, soldiers and enslaved people, with camels loaded with gold. In Cairo, Musa showered officials with presents while his followers spent freely in the markets. The writer al-Umari found the city still talking about it years later. The king spent so much that he had to borrow money for the journey home.',
          ],
        },
        {
          heading: 'On the map',
          parts: [
            'Musa returned with scholars and books, and is credited with building the Djinguereber Mosque in Timbuktu, a city that grew into a famous centre of learning. His reputation reached Europe as well. The Catalan Atlas, drawn on Majorca around 1375, shows him enthroned south of the Sahara, wearing a crown and holding up a piece of gold.',
          ],
        },
      ],
    },
    tr: {
      title: 'Mansa Musa',
      description: "Mali İmparatorluğu'nun 14. yüzyıldaki hükümdarı",
      lead: "**Mansa Musa**, hac yolunda dağıttığı servetle Kahire'de altının değerini düşürdüğü anlatılan Mali hükümdarıdır. Bu yolculuğa 1324'te çıkmıştır. Servetini ölçmek mümkün olmasa da sık sık tarihin en zengin insanı olarak anılır.",
      sections: [
        {
          heading: 'Altın ve tuz ülkesi',
          parts: [
            "Atlas Okyanusu'ndan Nijer Nehri'nin büyük dirseğinin ötesine uzanan Mali, Batı Afrika'nın altın yataklarına giden yolları denetliyordu. Kervanlar, [[İpek Yolu]]'ndaki benzerleri gibi vahadan vahaya ilerleyerek Sahra'yı aşıyor, kuzeye altın, güneye tuz taşıyordu. Musa'nın kendi anlatımına göre taht ona, önceki hükümdar okyanusun sonunu bulmak için denize açılıp bir daha geri dönmeyince kalmıştı.",
          ],
        },
        {
          heading: 'Hac yolculuğu',
          parts: [
            "Tarihçiler binlerce saraylı, asker ve köleden oluşan, altın yüklü develerin eşlik ettiği bir kafileden söz eder. Musa, Kahire'de devlet adamlarını armağanlara boğdu; yanındakiler de çarşılarda bol bol para harcadı. Yazar Ömerî, yıllar sonra kentte hâlâ bu ziyaretin konuşulduğunu aktarır. Hükümdar o kadar çok harcamıştı ki dönüş yolu için borç almak zorunda kaldı.",
          ],
        },
        {
          heading: 'Haritadaki kral',
          parts: [
            "Musa ülkesine bilginler ve kitaplarla döndü. Zamanla ünlü bir ilim merkezine dönüşen Timbuktu'daki Djinguereber Camii'ni onun yaptırdığı kabul edilir. Ünü çok geçmeden Avrupa'ya da ulaştı. Mayorka'da 1375 dolaylarında hazırlanan Katalan Atlası, onu Sahra'nın güneyinde tahtına oturmuş, başında tacı ve havaya kaldırdığı elinde iri bir altın parçasıyla betimler; yanındaki not zenginliğini över.",
          ],
        },
      ],
    },
  },
  {
    topic: 'history',
    picture: { icons: ['llama', 'mountain', 'sun'], colours: ['#be123c', '#4c0519'] },
    en: {
      title: 'Inca Empire',
      redirects: ['Tawantinsuyu'],
      description: 'Andean state of the 15th and 16th centuries',
      lead: 'The **Inca Empire** was the largest state in the Americas before Columbus, ruling the Andes with relay runners and records made of knotted string. It grew from the city of Cusco after about 1438. Within a century it reached from present-day Colombia to central Chile.',
      sections: [
        {
          heading: 'Roads in the sky',
          parts: [
            'Some 40,000 kilometres of road, several times the length of the [[Silk Road]], held the empire together. Built for walkers and llamas, the routes climbed stone staircases and crossed gorges on bridges of woven grass. Relays of runners could move a message about 240 kilometres in a day. One grass bridge is still rebuilt by villagers every year.',
          ],
        },
        {
          heading: 'Knots and storehouses',
          parts: [
            'Officials kept accounts on *quipus*, bundles of cords in which the type and position of each knot stood for a number. People paid their taxes in work, by farming, weaving or building for the state. In return, storehouses along the roads held cloth, maize and freeze-dried potatoes to supply armies and to guard against bad harvests.',
          ],
        },
        {
          heading: 'Conquest and survival',
          parts: [
            "Francisco Pizarro arrived in 1532, just after a civil war, and captured the ruler Atahualpa. The last Inca stronghold fell to Spain forty years later. Much endures, however. Millions of people speak Quechua, the empire's language, and walls fitted together without mortar still stand at Cusco and Machu Picchu after five centuries of earthquakes.",
          ],
        },
      ],
    },
    tr: {
      title: 'İnka İmparatorluğu',
      redirects: ['İnkalar'],
      description: "And Dağları'nda 15. ve 16. yüzyıllarda hüküm süren devlet",
      lead: "**İnka İmparatorluğu**, And Dağları'nı koşucu ulaklar ve düğümlü iplerle tutulan kayıtlarla yöneten, Kolomb öncesi Amerika'nın en büyük devletidir. Cusco kentinden 1438 dolaylarında genişlemeye başlamıştır. Sınırları yüz yıl dolmadan bugünkü Kolombiya'dan Şili'nin ortalarına ulaşmıştır.",
      sections: [
        {
          heading: 'Bulutların üstündeki yollar',
          parts: [
            "İmparatorluğu, uzunluğu [[İpek Yolu]]'nun birkaç katını bulan yaklaşık 40 bin kilometrelik bir yol ağı bir arada tutuyordu. Yayalar ve lamalar için yapılan yollar taş merdivenlerle yükseliyor, uçurumları ottan örülmüş köprülerle aşıyordu. Nöbetleşe koşan ulaklar bir haberi günde 240 kilometre kadar taşıyabiliyordu. Bu köprülerden biri bugün de köylülerce her yıl yeniden örülür.",
          ],
        },
        {
          heading: 'Düğümler ve ambarlar',
          parts: [
            'Görevliler hesaplarını *kipu* denen ip demetleriyle tutardı; her düğümün türü ve ipteki yeri bir sayıyı gösterirdi. Halk vergisini parayla değil emeğiyle, yani devlet için tarla sürerek, kumaş dokuyarak ya da inşaatta çalışarak öderdi. Yol boyundaki ambarlarda ise ordunun gereksinimi ve kıtlık yılları için kumaş, mısır ve dondurularak kurutulmuş patates saklanırdı.',
          ],
        },
        {
          heading: 'Yıkılışı ve mirası',
          parts: [
            "Francisco Pizarro, 1532'de iç savaştan yeni çıkmış ülkeye gelerek hükümdar Atahualpa'yı tutsak aldı. Son İnka kalesi de kırk yıl sonra İspanyolların eline geçti. Yine de geriye çok şey kaldı: İmparatorluğun dili Keçuvayı bugün milyonlarca kişi konuşur. Cusco'da ve Machu Picchu'da harç kullanılmadan örülen duvarlar, beş yüzyılın depremlerine karşın hâlâ ayaktadır.",
          ],
        },
      ],
    },
  },
];
