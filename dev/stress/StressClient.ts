import { setTimeout as sleep } from 'node:timers/promises';
import { createCallableClient, type CallableClient, type TestShop } from '@chairday/backend/test/support';
import { isRefusal, Refusal, type Operation, type RequestOf, type ResponseOf } from '@chairday/domain';
import type { RandomSource } from '../demo-shop/RandomSource';
import { getTestEnvironment, type LocalEnvironment } from '../environments';
import { sendPortalRequest, type PortalReply, type PortalRequest } from '../harness/portal-requests';

/** The app's own limit for a call that lost a lock. */
const MAX_CONTENTION_COUNT = 4;
const MAX_ATTEMPT_COUNT = 100;
/** Long enough for most abandoned requests to end, so that retries do not multiply the load. */
const RECONNECT_DELAY_MS = 1000;

export interface NetworkFaults {
  /** Its functions port can be a proxy that resets connections. */
  environment: LocalEnvironment;
  random: RandomSource;
  lostReplyPercent: number;
}

/** `fetch` rejects with a `TypeError` when the connection fails. */
function isConnectionError(error: unknown): boolean {
  return error instanceof TypeError;
}

/** One phone or browser. Like a user, it sends the same request again after a lost reply or connection. */
export class StressClient {
  retryCount = 0;
  private readonly callables: CallableClient;
  private readonly faults: NetworkFaults | undefined;

  private constructor(callables: CallableClient, faults: NetworkFaults | undefined) {
    this.callables = callables;
    this.faults = faults;
  }

  static async create({ owner, shop }: TestShop, faults?: NetworkFaults): Promise<StressClient> {
    return new StressClient(await createCallableClient(owner, shop.id, faults?.environment), faults);
  }

  /** Resolves to the response, or to the refusal that the user would see. */
  async call<Definition extends Operation>(
    operation: Definition,
    request: RequestOf<Definition>,
  ): Promise<ResponseOf<Definition> | Refusal> {
    const sendRequest = (): Promise<ResponseOf<Definition> | Refusal> =>
      this.callables.call(operation, request).catch((error: unknown) => {
        if (error instanceof Refusal) return error;
        throw error;
      });
    let reply = await this.sendUntilAnswered(sendRequest);
    for (let count = 1; count < MAX_CONTENTION_COUNT && isRefusal(reply, 'contention'); count += 1) {
      reply = await this.sendUntilAnswered(sendRequest);
    }
    return reply;
  }

  submitForm(request: PortalRequest): Promise<PortalReply> {
    return this.sendUntilAnswered(() => sendPortalRequest(request, this.faults?.environment ?? getTestEnvironment()));
  }

  private async sendUntilAnswered<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
      try {
        const reply = await sendRequest();
        if (!this.faults?.random.drawBoolean(this.faults.lostReplyPercent)) return reply;
      } catch (error) {
        if (!this.faults || !isConnectionError(error)) throw error;
        await sleep(RECONNECT_DELAY_MS);
      }
      this.retryCount += 1;
    }
    throw new Error(`No reply arrived in ${MAX_ATTEMPT_COUNT} attempts`);
  }
}
