export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 3;
export const RESEND_SECONDS = 60;
/** For one address, in any 24 hours. */
export const CODES_PER_DAY = 10;

const WHOLE_CODE = /(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/;

/** The digits of a typed or pasted code. A paste may be a whole sentence of the mail. */
export function normalizeCode(typed: string): string {
  return (WHOLE_CODE.exec(typed)?.[0] ?? typed).replace(/\D/g, '');
}
