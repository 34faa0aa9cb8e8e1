import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import express from 'express';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import { LOOPBACK_HOST } from '../environments';

export const PROVIDER_BEHAVIORS = ['accept', 'fail', 'hang', 'deliver_then_hang'] as const;
export type ProviderBehavior = (typeof PROVIDER_BEHAVIORS)[number];

function getPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

/** A gateway and a mail server on loopback whose behavior is set per recipient. */
export class FaultyProviders {
  /** A recipient that is not listed is accepted. */
  readonly behaviors = new Map<string, ProviderBehavior>();
  /** One entry for each message that reached its recipient. */
  readonly deliveredRecipients: string[] = [];
  private readonly idempotencyKeys = new Set<string | undefined>();

  private readonly gateway = express()
    .post('/', express.json(), (request, response) => {
      const { to } = z.object({ to: z.string() }).parse(request.body);
      const key = request.get('Idempotency-Key');
      const behavior = this.receiveMessage(to, this.idempotencyKeys.has(key));
      if (behavior === 'accept' || behavior === 'deliver_then_hang') this.idempotencyKeys.add(key);
      if (behavior === 'accept' || behavior === 'fail') response.sendStatus(behavior === 'accept' ? 200 : 503);
    })
    .listen(0, LOOPBACK_HOST);

  private readonly mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      stream.resume().on('end', () => {
        const behavior = this.receiveMessage(session.envelope.rcptTo[0]?.address ?? '', false);
        if (behavior === 'accept') callback();
        if (behavior === 'fail') callback(new Error('Injected failure'));
      });
    },
  });

  /** Resolves to the function settings that point at both servers. */
  async start(): Promise<Record<string, string>> {
    // A client that gives up on a hanging server resets its connection, which is expected here.
    this.mailServer.on('error', () => undefined);
    await once(this.mailServer.listen(0, LOOPBACK_HOST), 'listening');
    return {
      GATEWAY_URL: `http://${LOOPBACK_HOST}:${getPort(this.gateway)}`,
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${getPort(this.mailServer.server)}`,
    };
  }

  stop(): void {
    this.gateway.close();
    this.gateway.closeAllConnections();
    this.mailServer.close();
  }

  private receiveMessage(recipient: string, isRepeat: boolean): ProviderBehavior {
    const behavior = this.behaviors.get(recipient) ?? 'accept';
    if (!isRepeat && (behavior === 'accept' || behavior === 'deliver_then_hang'))
      this.deliveredRecipients.push(recipient);
    return behavior;
  }
}
