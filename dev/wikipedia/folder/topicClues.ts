import type { Language } from '@learning-feed/core/model/language';

/** Words that point to a topic, without English accents. One that ends in `-` is a stem. */
export const TOPIC_CLUES: Record<string, Record<Language, string>> = {
  physics: {
    en: 'physics physicist- quantum particle- relativity thermodynamic- electromagnet- optics optical radiation photon- electron neutron- mechanics entropy magnetic velocity',
    tr: 'fizik fizikçi- fizikte fiziğ- kuantum parçacı- görelilik- termodinami- elektromanyeti- optik- radyasyon- foton- elektron nötron- mekaniğ- manyetik enerji- frekans-',
  },
  chemistry: {
    en: 'chemi- compound- molecul- acid- atom atomic enzyme- protein- polymer- isotope- oxide- biochemi-',
    tr: 'kimya- bileşik- bileşiğ- molekül- asit- atom- enzim- protein- polimer- izotop- element- oksit- biyokimya- alaşım-',
  },
  mathematics: {
    en: 'mathemati- theorem- algebra- geometr- equation- integer- calculus probability statistic- topolog- polynomial- conjecture',
    tr: 'matemati- teorem- cebir- geometri- denklem- olasılık- istatisti- topoloji- polinom- integral- fonksiyon- asal sayıdır matris-',
  },
  space: {
    en: 'astronom- planet- galax- asteroid- comet- orbit- spacecraft spaceflight astronaut- cosmonaut- nasa moon- lunar solar constellation- satellite- telescope- space',
    tr: 'astronom- gezegen- ötegezegen- galaksi- gökada- asteroi- yörünge- uzay- astronot- nasa takımyıldız- uydu uydusu- teleskop- bulutsu- gökbilim- yıldızdır',
  },
  technology: {
    en: 'technolog- device- invent- electronic- telephone- smartphone- robot- camera- telecom- semiconductor- battery laser- patent- reactor- sensor- radar',
    tr: 'teknoloji- cihaz- aygıt- mucit- icat- elektronik- telefon- robot- kamera- telekom- lazer- patent- reaktör- sensör- radar-',
  },
  computing: {
    en: 'comput- algorithm- internet processor- cryptograph- database- neural hacker- cyber- encoding- digital data',
    tr: 'bilgisayar- algoritma- internet- işlemci- kriptogra- veritaban- bilişim- protokol- dijital veri sunucular-',
  },
  engineering: {
    en: 'engineer- bridge dam tunnel- engine engines turbine- canal machine- steel electrical',
    tr: 'mühendis- köprü- baraj- tünel- motor- türbin- santral- makine- elektrik-',
  },
  software: {
    en: 'software programming programmer- browser- linux microsoft website- app compiler- chatbot- google online',
    tr: 'yazılım- programlama tarayıcı- linux microsoft windows android derleyici- google web çevrimiçi',
  },
  transportation: {
    en: 'railw- railroad- aircraft airline- airport- locomotive- automo- car cars ship ferry metro highway- aviat- flight train vehicle- liner',
    tr: 'demiryol- uçak- uçağ- havayol- havaliman- havaalan- lokomotif- otomobil- gemi- metro metrosu- otoyol- karayol- tren- istasyon- tramvay- otobüs-',
  },
  history: {
    en: 'histor- empire- emperor- empress king queen dynast- ancient medieval kingdom revolution- treaty monarch- sultan- archaeolog- pharaoh- duke prince- roman byzantine ottoman colonial noble-',
    tr: 'tarihçi- imparator- kral- hanedan- antik osmanlı- bizans- padişah- sultan- antlaşma- devrim- arkeolo- firavun- hükümdar- sadrazam- selçuklu- prens- beyliğ- mö',
  },
  'military-and-warfare': {
    en: 'war wars battle- military army navy naval siege invasion- admiral soldier- weapon- regiment- missile- troops rebellion uprising',
    tr: 'savaş- muharebe- asker- ordusu- donanma- kuşatma- işgal- amiral- silah- tümen- füze- general komutan- harekât- isyan- ayaklanma- tank-',
  },
  'visual-arts': {
    en: 'paint- sculpt- artist art arts photograph- museum- portrait- illustrator-',
    tr: 'ressam- heykel- tablo- fotoğrafçı- müze- portre- karikatür- hattat- minyatür- sanat',
  },
  architecture: {
    en: 'architect- cathedral- palace- castle- tower- building- skyscraper- monument- mosque- temple-',
    tr: 'mimar- katedral- saray- kalesi- kule- bina- gökdelen- anıt- cami- tapına- türbe- köşk- kilisedir medrese-',
  },
  literature: {
    en: 'novel- poet- poem- writer- author literary literature book essayist- fiction',
    tr: 'roman romanı- romancı- şair- şiir- yazar- edebiyat- kitap- kitab- öykü- destan-',
  },
  music: {
    en: 'music- singer- song- album- band composer- guitar- pianist- rapper- symphon- orchestra- jazz',
    tr: 'müzi- şarkı- albüm- bestec- gitar- piyanist- rapçi- senfoni- orkestra- caz rock single tekli- çalgı-',
  },
  'performing-arts': {
    en: 'theatr- theater dance- ballet opera playwright- comedian- choreograph- circus',
    tr: 'tiyatro- dans- bale balerin- opera operası- komedyen- koreograf- sirk',
  },
  'philosophy-and-religion': {
    en: 'philosoph- religio- theolog- church bishop- pope saint buddhis- mytholog- god goddess ethic- fallacy belief-',
    tr: 'felsef- filozof- din dini dinî ilahiyat- piskopos- papa budizm- mitoloji- tanrı- tasavvuf- mezhe- tarikat- suresi-',
  },
  'food-and-drink': {
    en: 'food- dish cuisine- bread wine- beer cheese- beverage- chef dessert- coffee',
    tr: 'yemek- yemeğ- mutfağ- ekmek- şarap- peynir- içece- tatlısı- tatlıdır çorba- yiyece- içki-',
  },
  biology: {
    en: 'species genus biolog- plant plants animal- bird- mammal- fish insect- bacteri- dinosaur- botan- zoolog- organism- genetic- cell cells evolution- naturalist- canid-',
    tr: 'familya- cinsi- türüdür biyolo- bitki- hayvan- kuş kuşlar- memeli- balık balığı- böcek- bakteri- dinozor- botani- zoolo- hücre- genetik- mantar-',
  },
  'earth-and-environment': {
    en: 'earthquake- volcan- hurricane- cyclone- typhoon- tornado- climate geolog- mineral- flood- storm- tsunami- environment- ecolog- weather wildfire- eruption-',
    tr: 'deprem- volkan- yanardağ- kasırga- iklim- jeolo- mineral- sel fırtına- tsunami- ekolo- kayaç- meteorolo- atmosfer-',
  },
  geographical: {
    en: 'river- mountain- lake- island- ocean- sea desert valley- glacier- peninsula- park forest- bay archipelago',
    tr: 'nehir- nehri- dağ dağı dağlar- dağdır göl gölü- göldür ada adası- adadır okyanus- çöl vadi- buzul- yarımada- parkı- orman- körfez- şelale- mağara- akarsu- ırma-',
  },
  sports: {
    en: 'football- soccer basketball baseball tennis cricket- olympi- athlet- hockey rugby golf- boxer wrestl- racing championship- tournament- chess sport- cyclist- swimmer- league skater- gymnast-',
    tr: 'futbol- basketbol- voleybol- tenis- olimpiyat- atlet- hokey- boks- güreş- şampiyona- turnuva- satranç- spor- bisikletçi- yüzücü- lig ligi- kupası- stadyum- hentbol- formula',
  },
  films: {
    en: 'film films filmmaker- actor- actress- movie-',
    tr: 'film- sinema- aktör- aktris- yönetmen- oyuncu oyuncudur',
  },
  television: { en: 'television sitcom- tv', tr: 'televizyon- dizi- tv' },
  'medicine-and-health': {
    en: 'disease- medic- virus- physician- syndrome- vaccin- pandemic- psycholog- cognitive',
    tr: 'hastalı- tıp tıbb- virüs- hekim- sendrom- ilaç- tedavi- psikolo- anatomi-',
  },
  'politics-and-government': {
    en: 'politic- president- minister- election- senator- parliament- government- diplomat-',
    tr: 'siyas- politikacı- cumhurbaşkan- başbakan- seçim- milletvekil- meclis- büyükelçi- diplomat- parti partisi-',
  },
  'business-and-economics': {
    en: 'company business- econom- bank corporation- entrepreneur-',
    tr: 'şirket- ekonomi- iktisat- banka- holding- girişimci-',
  },
  society: {
    en: 'city town village municipality district country shooting murder- terroris-',
    tr: 'şehirdir kenttir kasaba- köy- belediye- mahalle- ilçe- komün komündür belde- yerleşim-',
  },
};
