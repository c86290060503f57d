import type { QuizRules } from '../../quizRules';

export const countries: QuizRules['countries'] = {
  englishSpeaking: `
    the United States | American | New York City, Los Angeles, Chicago, Boston, Philadelphia, San Francisco, Detroit, Seattle, Houston, Atlanta, New Orleans, Baltimore | US, USA, New York
    the United Kingdom | British | | UK, Britain
    Canada | Canadian | Toronto, Montreal, Vancouver, Ottawa, Calgary
    Australia | Australian | Sydney, Melbourne, Brisbane, Perth, Canberra
    New Zealand | | Auckland, Christchurch, Dunedin`,
  westernEurope: `
    France | French | Paris, Lyon, Marseille, Bordeaux, Toulouse, Strasbourg
    Germany | German | Berlin, Munich, Hamburg, Frankfurt, Cologne, Leipzig, Dresden, Stuttgart | Prussia, Prussian, Nazi
    Austria | Austrian | Vienna, Salzburg, Graz, Innsbruck
    Switzerland | Swiss | Geneva, Zurich, Basel, Bern, Lausanne
    Belgium | Belgian | Brussels, Antwerp, Ghent, Bruges
    the Netherlands | Dutch | Amsterdam, Rotterdam, Utrecht, Leiden`,
  southernEurope: `
    Italy | Italian | Rome, Milan, Florence, Venice, Naples, Turin, Genoa, Bologna, Pisa | Roman
    Spain | Spanish | Madrid, Barcelona, Seville, Valencia, Granada
    Portugal | Portuguese | Lisbon, Porto, Coimbra, Braga
    Greece | Greek | Athens, Thessaloniki, Corinth, Sparta | Byzantine
    Croatia | Croatian | Zagreb, Dubrovnik`,
  northernEurope: `
    England | English | London, Manchester, Liverpool, Birmingham, Bristol, Leeds, Sheffield
    Sweden | Swedish | Stockholm, Gothenburg, Uppsala, Malmö
    Norway | Norwegian | Oslo, Bergen, Trondheim, Stavanger
    Denmark | Danish | Copenhagen, Aarhus, Odense, Aalborg
    Finland | Finnish | Helsinki, Turku, Tampere, Oulu
    Iceland | Icelandic | Reykjavík
    Ireland | Irish | Dublin, Cork, Galway, Limerick
    Scotland | Scottish | Edinburgh, Glasgow, Aberdeen, Dundee
    Wales | Welsh | Cardiff, Swansea`,
  easternEurope: `
    Russia | Russian | Moscow, Saint Petersburg, Kazan, Novosibirsk | Soviet, USSR
    Poland | Polish | Warsaw, Kraków, Gdańsk, Poznań
    Ukraine | Ukrainian | Kyiv, Kharkiv, Lviv, Odesa
    Hungary | Hungarian | Budapest
    the Czech Republic | Czech | Prague, Brno
    Belarus | Belarusian | Minsk
    Lithuania | Lithuanian | Vilnius
    Latvia | Latvian | Riga
    Estonia | Estonian | Tallinn
    Serbia | Serbian | Belgrade
    Bulgaria | Bulgarian | Plovdiv
    Romania | Romanian | Bucharest
    Albania | Albanian | Tirana
    Bosnia | Bosnian | Sarajevo
    Slovenia | Slovenian | Ljubljana`,
  westAsia: `
    Turkey | Turkish | Istanbul, Ankara, İzmir, Bursa, Edirne, Konya, Antalya, Trabzon | Ottoman, Seljuk, Türkiye
    Iran | Iranian | Tehran, Isfahan, Tabriz, Shiraz | Persia, Persian
    Iraq | Iraqi | Baghdad, Mosul, Basra, Kirkuk
    Syria | Syrian | Damascus, Aleppo, Homs, Latakia
    Lebanon | Lebanese | Beirut
    Israel | Israeli | Tel Aviv, Haifa
    Armenia | Armenian | Yerevan
    Azerbaijan | Azerbaijani | Baku`,
  arabia: `
    Saudi Arabia | Saudi | Mecca, Medina, Riyadh, Jeddah | Arab
    Yemen | Yemeni | Aden
    Oman | Omani | Muscat
    Qatar | Qatari | Doha
    Kuwait | Kuwaiti |
    the United Arab Emirates | Emirati | Dubai, Abu Dhabi`,
  centralAsia: `
    Kazakhstan | Kazakh | Almaty, Astana
    Uzbekistan | Uzbek | Tashkent, Samarkand, Bukhara, Khiva
    Turkmenistan | Turkmen | Ashgabat
    Kyrgyzstan | Kyrgyz | Bishkek
    Afghanistan | Afghan | Kabul, Herat, Kandahar`,
  southAsia: `
    India | Indian | Delhi, Mumbai, Kolkata, Chennai, Agra
    Pakistan | Pakistani | Karachi, Lahore, Islamabad, Peshawar
    Bangladesh | Bangladeshi | Dhaka
    Nepal | Nepalese | Kathmandu
    Sri Lanka | Sri Lankan | Colombo`,
  eastAsia: `
    China | Chinese | Beijing, Shanghai, Nanjing, Guangzhou, Wuhan
    Japan | Japanese | Tokyo, Kyoto, Osaka, Nagoya, Yokohama
    South Korea | South Korean | Seoul, Busan, Incheon, Daegu | Korea, Korean
    Mongolia | Mongolian | Ulaanbaatar | Mongol
    Vietnam | Vietnamese | Hanoi`,
  southeastAsia: `
    Indonesia | Indonesian | Jakarta
    Malaysia | Malaysian | Kuala Lumpur
    Thailand | Thai | Bangkok
    the Philippines | Filipino | Manila
    Cambodia | Cambodian | Phnom Penh
    Myanmar | Burmese | Yangon`,
  northAfrica: `
    Egypt | Egyptian | Cairo, Alexandria, Luxor, Aswan
    Morocco | Moroccan | Rabat, Marrakesh, Tangier
    Algeria | Algerian | Algiers
    Tunisia | Tunisian | Tunis
    Libya | Libyan | Benghazi
    Sudan | Sudanese | Khartoum`,
  westAfrica: `
    Nigeria | Nigerian | Lagos, Abuja
    Ghana | Ghanaian | Accra
    Senegal | Senegalese | Dakar
    Mali | Malian | Bamako, Timbuktu
    Cameroon | Cameroonian | Yaoundé`,
  eastAfrica: `
    South Africa | South African | Cape Town, Johannesburg, Durban, Pretoria
    Kenya | Kenyan | Nairobi, Mombasa
    Ethiopia | Ethiopian | Addis Ababa
    Tanzania | Tanzanian | Dodoma
    Uganda | Ugandan | Kampala
    Zimbabwe | Zimbabwean | Harare
    Mozambique | Mozambican | Maputo`,
  middleAmerica: `
    Mexico | Mexican | Mexico City, Guadalajara, Monterrey, Puebla
    Cuba | Cuban | Havana
    Guatemala | Guatemalan |
    Panama | Panamanian |
    Honduras | Honduran |
    Costa Rica | Costa Rican |`,
  southAmerica: `
    Brazil | Brazilian | Rio de Janeiro, São Paulo, Brasília, Recife
    Argentina | Argentine | Buenos Aires
    Chile | Chilean | Santiago
    Peru | Peruvian | Lima, Cusco
    Colombia | Colombian | Bogotá
    Venezuela | Venezuelan | Caracas
    Uruguay | Uruguayan | Montevideo
    Ecuador | Ecuadorian | Quito
    Bolivia | Bolivian | La Paz`,
};
