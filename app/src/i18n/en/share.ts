export const share = {
  image: 'Share image',
  link: 'Share link',
  preview: (title: string) => `The card to share: ${title}`,
  downloaded: 'Image downloaded',
  copied: 'Link copied',
  failed: {
    image: "The image couldn't be shared. Try again, or share the link.",
    link: "The link couldn't be shared. Try again.",
  },
  noCategory: 'Worth knowing',
  didYouKnow: (year: string) => `Did you know… (${year})`,
  onThisDay: (day: string, year: string) => `On this day · ${day}, ${year}`,
  featured: 'Featured article',
  lineCredit: (address: string) => `“Did you know” line: ${address}`,
  textCredit: (licence: string) => `Text: Wikipedia contributors, shortened, ${licence}`,
  pictureCredit: (credit: string) => `Picture: ${credit}`,
  cropped: 'cropped',
};
