export const lettersAfter = {
  ...{ ç: 'c', ğ: 'g', ı: 'h', ö: 'o', ş: 's', ü: 'u' },
  ...{ Ç: 'c', Ğ: 'g', I: 'h', Ö: 'o', Ş: 's', Ü: 'u' },
};
