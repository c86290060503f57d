import { settle, type Phone } from './accountRig';

export const FATES = [
  'deliver',
  'holdReply',
  'loseReply',
  'loseRequest',
  'arriveLate',
  'repeat',
] as const;

interface Exchange {
  /** Null for a stray copy of a request, whose reply nobody waits for. */
  phone: Phone | null;
  route: string;
  send(): Promise<Response>;
  reply?: Response;
  resolve(reply: Response): void;
  reject(error: Error): void;
}

/** Holds every request until the test decides its fate, so that a seed decides the whole order of events. */
export function createFaultyNetwork() {
  const open: Exchange[] = [];
  let healed = false;

  async function decide(exchange: Exchange | undefined, fate: (typeof FATES)[number]) {
    if (!exchange) return;
    if (fate !== 'loseRequest' && fate !== 'arriveLate') exchange.reply ??= await exchange.send();
    if (fate === 'holdReply') return;

    open.splice(open.indexOf(exchange), 1);
    if (fate === 'deliver' || fate === 'repeat') exchange.resolve(exchange.reply!);
    else exchange.reject(new TypeError('Network request failed'));

    // A refresh token that turns up again after its successors rightly ends the sign-in.
    const strays = (fate === 'repeat' || fate === 'arriveLate') && exchange.route.endsWith('/sync');
    if (strays) open.push({ ...exchange, phone: null, reply: undefined });
    await settle();
  }

  return {
    connect(phone: Phone) {
      phone.network = (route, send) =>
        healed
          ? send()
          : new Promise((resolve, reject) => open.push({ phone, route, send, resolve, reject }));
    },

    carry: (pick: number, fate: (typeof FATES)[number]) => decide(open[pick % open.length], fate),

    async deliverFor(phone: Phone) {
      await settle();
      await decide(
        open.findLast((exchange) => exchange.phone === phone),
        'deliver',
      );
    },

    /** Ends the phone's connections, as the end of its process does. What it had pushed may still arrive. */
    async cutOff(phone: Phone) {
      for (const exchange of open.filter((each) => each.phone === phone))
        await decide(exchange, 'arriveLate');
    },

    async heal() {
      while (open.length > 0) await decide(open.at(-1), 'deliver');
      healed = true;
    },
  };
}
