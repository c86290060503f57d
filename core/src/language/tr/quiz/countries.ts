import type { QuizRules } from '../../quizRules';

export const countries: QuizRules['countries'] = {
  englishSpeaking: `
    Amerika Birleşik Devletleri | Amerikalı | New York, Los Angeles, Chicago, Boston, Philadelphia, San Francisco, Detroit, Houston, Atlanta, Dallas | ABD, Amerikan
    Birleşik Krallık | Britanyalı | | Britanya
    Kanada | Kanadalı | Toronto, Montreal, Vancouver, Ottawa
    Avustralya | Avustralyalı | Sidney, Melbourne, Brisbane, Kanberra
    Yeni Zelanda | Yeni Zelandalı | Auckland`,
  westernEurope: `
    Fransa | Fransız | Paris, Lyon, Marsilya, Bordeaux, Toulouse, Strazburg
    Almanya | Alman | Berlin, Münih, Hamburg, Frankfurt, Köln, Leipzig, Dresden, Stuttgart | Prusya, Nazi
    Avusturya | Avusturyalı | Viyana, Salzburg, Graz, Innsbruck
    İsviçre | İsviçreli | Cenevre, Zürih, Basel, Bern, Lozan
    Belçika | Belçikalı | Brüksel, Anvers, Gent, Brugge
    Hollanda | Hollandalı | Amsterdam, Rotterdam, Utrecht, Lahey`,
  southernEurope: `
    İtalya | İtalyan | Roma, Milano, Floransa, Venedik, Napoli, Torino, Cenova, Bologna | Romalı
    İspanya | İspanyol | Madrid, Barselona, Sevilla, Valensiya, Granada
    Portekiz | Portekizli | Lizbon, Porto, Coimbra, Braga
    Yunanistan | Yunan | Atina, Selanik, Korint, Yanya | Bizans
    Hırvatistan | Hırvat | Zagreb, Dubrovnik`,
  northernEurope: `
    İngiltere | İngiliz | Londra, Manchester, Liverpool, Birmingham, Bristol, Leeds
    İsveç | İsveçli | Stockholm, Göteborg, Uppsala, Malmö
    Norveç | Norveçli | Oslo, Bergen, Trondheim, Stavanger
    Danimarka | Danimarkalı | Kopenhag, Aarhus, Odense, Aalborg
    Finlandiya | Fin | Helsinki, Turku, Tampere, Oulu
    İzlanda | İzlandalı | Reykjavík
    İrlanda | İrlandalı | Dublin
    İskoçya | İskoç | Edinburgh, Glasgow
    Galler | Galli | Cardiff`,
  easternEurope: `
    Rusya | Rus | Moskova, Sankt-Peterburg, Novosibirsk, Soçi | Sovyet, Sovyetler, SSCB
    Polonya | Polonyalı | Varşova, Kraków, Gdańsk, Poznań | Leh
    Ukrayna | Ukraynalı | Kiev, Harkiv, Lviv, Odessa
    Macaristan | Macar | Budapeşte
    Çekya | Çek | Prag, Brno
    Belarus | Belaruslu | Minsk
    Litvanya | Litvan | Vilnius
    Letonya | Leton | Riga
    Estonya | Estonyalı | Tallinn
    Sırbistan | Sırp | Belgrad
    Bulgaristan | Bulgar | Sofya, Filibe, Varna, Rusçuk
    Romanya | Rumen | Bükreş
    Arnavutluk | Arnavut | Tiran
    Bosna-Hersek | Boşnak | Saraybosna
    Kuzey Makedonya | Makedon | Üsküp`,
  westAsia: `
    Türkiye | Türk | İstanbul, Ankara, İzmir, Bursa, Edirne, Konya, Antalya, Adana, Eskişehir, Kayseri | Osmanlı, Selçuklu, TBMM
    İran | İranlı | Tahran, İsfahan, Tebriz, Şiraz | Pers, Fars, Safevi
    Irak | Iraklı | Bağdat, Musul, Basra, Kerkük
    Suriye | Suriyeli | Şam, Halep, Hama, Lazkiye
    Lübnan | Lübnanlı | Beyrut
    İsrail | İsrailli | Tel Aviv, Hayfa
    Ermenistan | Ermeni | Erivan
    Gürcistan | Gürcü | Tiflis, Batum
    Azerbaycan | Azerbaycanlı | Bakü, Gence, Şuşa, Şamahı | Azeri`,
  arabia: `
    Suudi Arabistan | Suudi | Mekke, Medine, Riyad, Cidde | Arap
    Yemen | Yemenli | Aden
    Umman | Ummanlı | Maskat
    Katar | Katarlı | Doha
    Kuveyt | Kuveytli |
    Birleşik Arap Emirlikleri | | Dubai, Abu Dabi`,
  centralAsia: `
    Kazakistan | Kazak | Almatı, Astana
    Özbekistan | Özbek | Taşkent, Semerkant, Buhara, Hive
    Türkmenistan | Türkmen | Aşkabat
    Kırgızistan | Kırgız | Bişkek
    Afganistan | Afgan | Kâbil, Herat, Kandehar`,
  southAsia: `
    Hindistan | Hint | Delhi, Mumbai, Kalküta, Agra
    Pakistan | Pakistanlı | Karaçi, Lahor, İslamabad, Peşaver
    Bangladeş | Bangladeşli | Dakka
    Nepal | Nepalli | Katmandu
    Sri Lanka | Sri Lankalı | Kolombo`,
  eastAsia: `
    Çin | Çinli | Pekin, Şanghay, Nankin, Vuhan
    Japonya | Japon | Tokyo, Kyoto, Osaka, Nagoya, Yokohama
    Güney Kore | Güney Koreli | Seul, Busan, Incheon, Daegu | Kore, Koreli
    Moğolistan | Moğol | Ulan Batur
    Vietnam | Vietnamlı | Hanoi`,
  southeastAsia: `
    Endonezya | Endonezyalı | Cakarta
    Malezya | Malezyalı | Kuala Lumpur
    Tayland | Taylandlı | Bangkok
    Filipinler | Filipinli | Manila
    Kamboçya | Kamboçyalı |
    Myanmar | Myanmarlı | Yangon`,
  northAfrica: `
    Mısır | Mısırlı | Kahire, İskenderiye, Luksor, Asvan
    Fas | Faslı | Rabat, Marakeş, Tanca
    Cezayir | Cezayirli |
    Tunus | Tunuslu |
    Libya | Libyalı | Bingazi
    Sudan | Sudanlı | Hartum`,
  westAfrica: `
    Nijerya | Nijeryalı | Lagos, Abuja
    Gana | Ganalı | Akra
    Senegal | Senegalli | Dakar
    Gine | Gineli | Konakri
    Kamerun | Kamerunlu |`,
  eastAfrica: `
    Güney Afrika Cumhuriyeti | Güney Afrikalı | Cape Town, Johannesburg, Durban, Pretoria
    Kenya | Kenyalı | Nairobi, Mombasa
    Etiyopya | Etiyopyalı | Addis Ababa
    Tanzanya | Tanzanyalı | Dodoma
    Uganda | Ugandalı | Kampala
    Somali | Somalili | Mogadişu
    Mozambik | Mozambikli | Maputo`,
  middleAmerica: `
    Meksika | Meksikalı | Meksiko, Guadalajara, Monterrey, Puebla
    Küba | Kübalı | Havana
    Guatemala | Guatemalalı |
    Panama | Panamalı |
    Honduras | Honduraslı |
    Kosta Rika | Kosta Rikalı |`,
  southAmerica: `
    Brezilya | Brezilyalı | Rio de Janeiro, São Paulo, Brasília, Recife
    Arjantin | Arjantinli | Buenos Aires
    Şili | Şilili | Santiago
    Peru | Perulu | Lima, Cusco
    Kolombiya | Kolombiyalı | Bogotá
    Venezuela | Venezuelalı | Karakas
    Uruguay | Uruguaylı | Montevideo
    Ekvador | Ekvadorlu | Quito
    Bolivya | Bolivyalı | La Paz`,
};
