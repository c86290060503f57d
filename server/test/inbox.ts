import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const fromQuotedPrintable = (body: string) =>
  decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('=', '%'));

/** A real SMTP server on loopback. `beforeAccepting` can hold a delivery up. */
export async function startInbox(beforeAccepting = async () => {}, smtpOptions = {}) {
  const mails: { to: string[]; head: string; body: string }[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ to, head, body: fromQuotedPrintable(body.join('\n')) });
      await beforeAccepting();
      accept();
    },
    ...smtpOptions,
  });
  // A sender that refuses the certificate hangs up, which smtp-server reports as an error.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    codeFor: (address: string) =>
      mails.findLast(({ to }) => to[0] === address)?.body.match(/\d{6}/)![0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
