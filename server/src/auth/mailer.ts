import { CODE_MINUTES } from '@learning-feed/core/account/code';
import type { Language } from '@learning-feed/core/model/language';
import { createTransport } from 'nodemailer';

export interface Mailer {
  sendCode(address: string, code: string, language: Language): Promise<void>;
}

// Under the request's own timeout, so that the reader hears that the mail failed.
const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

// The code is in the subject, where a notification shows it and a keyboard can offer it.
const WORDING: Record<Language, (code: string) => { subject: string; paragraphs: string[] }> = {
  en: (code) => ({
    subject: `Your Learning Feed sign-in code: ${code}`,
    paragraphs: [
      'Enter this code in Learning Feed to sign in:',
      code,
      `It works once, for ${CODE_MINUTES} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this e-mail.',
    ],
  }),
  tr: (code) => ({
    subject: `Learning Feed giriş kodun: ${code}`,
    paragraphs: [
      'Giriş yapmak için bu kodu Learning Feed uygulamasına gir:',
      code,
      `Kod tek kullanımlıktır ve ${CODE_MINUTES} dakika geçerlidir. Kimseyle paylaşma.`,
      'Bu kodu sen istemediysen bu e-postayı yok sayabilirsin.',
    ],
  }),
};

export function smtpMailer(url: string, from: string): Mailer {
  const { protocol, hostname } = new URL(url);
  const isLocalRelay = protocol === 'smtp:' && LOOPBACK_HOSTS.includes(hostname);

  const transport = createTransport({
    url,
    // Neither a code nor the SMTP password crosses a network in the clear. A relay on this machine
    // needs no TLS, but often offers it with a self-signed certificate.
    ...(isLocalRelay ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode(address, code, language) {
      const { subject, paragraphs } = WORDING[language](code);

      await transport.sendMail({
        from,
        to: { name: '', address },
        subject,
        text: paragraphs.join('\n\n'),
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
