/**
 * Given names, by which a person is told from other things with capitals. Names cross editions, so
 * both languages use them all. Those of one tradition make wrong options for each other.
 */
export const GIVEN_NAMES: Record<string, { male: string; female: string }> = {
  english: {
    male: `Aaron Abraham Adam Alan Albert Alexander Alfred Andrew Andy Anthony Arthur Barack Barry Ben
      Benjamin Bernard Bill Billy Bob Bobby Brad Brian Bruce Charles Charlie Chris Christopher Colin
      Craig Dan Daniel Danny Dave David Dennis Donald Douglas Dwight Eddie Edgar Edmund Edward Edwin
      Eric Ernest Eugene Francis Frank Franklin Fred Frederick Gary Geoffrey George Gerald Gordon
      Graham Greg Gregory Harold Harry Henry Herbert Howard Hugh Ian Isaac Jack Jacob James Jason Jeff
      Jeffrey Jeremy Jerry Jim Jimmy Joe John Johnny Jon Jonathan Joseph Josh Justin Keith Ken Kenneth
      Kevin Larry Lawrence Leonard Lewis Malcolm Mark Martin Matt Matthew Michael Mike Nathan Neil
      Nicholas Nick Oliver Patrick Paul Peter Phil Philip Ralph Raymond Richard Rick Rob Robert Roger
      Ron Ronald Roy Ryan Sam Samuel Scott Sean Simon Stan Stanley Stephen Steve Steven Ted Terry
      Theodore Thomas Tim Timothy Todd Tom Tommy Tony Walter Warren Wayne William Winston`,
    female: `Ada Alice Amanda Amy Angela Ann Anne Annie Barbara Betty Britney Carol Caroline Catherine
      Charlotte Christina Diana Dorothy Eleanor Elizabeth Ellen Emily Emma Frances Grace Hannah Helen
      Jane Janet Jennifer Jessica Joan Judith Julia Julie Karen Kate Katherine Katy Laura Linda Lisa
      Lucy Margaret Martha Mary Michelle Nancy Nicole Patricia Rachel Rebecca Rosalind Ruth Sally
      Sandra Sarah Susan`,
  },
  french: {
    male: `Alain André Antoine Auguste Blaise Claude Émile Étienne François Georges Guillaume Gustave
      Henri Jacques Jean Jules Laurent Léon Louis Luc Marc Marcel Maurice Michel Napoleon Napolyon
      Nicolas Olivier Philippe Pierre René Victor Vincent Yves`,
    female: 'Brigitte Édith Françoise Isabelle Jeanne Louise Marguerite Marie Simone Sophie',
  },
  germanic: {
    male: `Adolf Anders Anton Carl Christiaan Emil Erich Erik Ernst Erwin Ferdinand Franz Friedrich
      Fritz Georg Gerhard Gottfried Gustav Hans Heinrich Heinz Helmut Hendrik Henrik Hermann Immanuel
      Jan Johan Johann Johannes Josef Jürgen Karl Klaus Konrad Kurt Lars Leonhard Ludwig Max Niels Otto
      Rudolf Sigmund Stefan Werner Wilhelm Willem Wolfgang`,
    female: 'Anna Astrid Clara Elisabeth Eva Greta Ingrid Lise Marlene',
  },
  italian: {
    male: `Alessandro Carlo Enrico Federico Filippo Francesco Galileo Giacomo Giorgio Giovanni Giulio
      Giuseppe Guglielmo Leonardo Lorenzo Luigi Marco Mario Niccolò Paolo Pietro Vittorio`,
    female: 'Caterina Francesca Giulia Lucia Monica',
  },
  iberian: {
    male: `Alberto Alfonso Antonio Carlos Diego Eduardo Fernando Francisco Gabriel Hernán Javier João
      Jorge José Juan Luis Manuel Miguel Pablo Pedro Rafael Ricardo Roberto Sergio Vasco`,
    female: 'Ana Carmen Frida Isabel Isabella Maria María Teresa',
  },
  slavic: {
    male: `Aleksandr Aleksey Alexei Andrei Andrey Boris Dmitri Dmitry Fyodor Georgi Igor Ivan İvan
      Konstantin Leonid Lev Mihail Mikhail Nikita Nikola Nikolai Nikolay Pavel Pyotr Sergei Sergey
      Viktor Vladimir Yuri`,
    female: 'Irina Natalia Olga Svetlana Tatiana Valentina Yelena',
  },
  turkish: {
    male: `Abdullah Abdurrahman Adnan Ahmet Ali Arif Atilla Aziz Burak Bülent Cahit Celal Celâl Cem Cemal
      Cemil Cevdet Ekrem Emre Engin Enver Erdal Erol Faruk Fatih Ferit Fevzi Fikret Fuat Halil Halit
      Haluk Hasan Hikmet Hüseyin İbrahim İhsan İlhan İsmail İsmet Kadir Kâzım Kemal Kenan Mahmut Mehmet
      Metin Murat Mustafa Naim Namık Nâzım Nazım Necip Necmettin Nihat Nuri Orhan Osman Ömer Rauf Recep
      Refik Reşat Rıza Sabahattin Sait Salih Sedat Selim Serdar Sinan Süleyman Şerif Tarık Tevfik Turgut
      Uğur Yahya Yaşar Yavuz Yılmaz Yunus Yusuf Zeki Ziya`,
    female: `Adile Ajda Ayşe Demet Ebru Elif Emine Fatma Filiz Halide Hande Hatice Hülya Leyla Müjde
      Nazan Nilüfer Sabiha Sertab Sezen Sibel Tansu Türkan Türkân Zeynep`,
  },
  arabic: {
    male: `Abd Abdul Abu Ahmad Ahmed Ebu Hassan Hussein Ibn Ibrahim İbn Ismail Khalid Mahmud Mehmed
      Mohamed Mohammad Mohammed Muhammad Muhammed Omar Saddam`,
    female: 'Aisha Fatima Khadija',
  },
  roman: {
    male: 'Gaius Gnaeus Julius Jül Lucius Marcus Publius Quintus Titus',
    female: 'Agrippina Livia',
  },
  japanese: {
    male: 'Akira Hayao Hideki Hideo Hiroshi Kenji Osamu Satoshi Shigeru Takashi Takeshi',
    female: 'Keiko Yoko Yuko',
  },
};
