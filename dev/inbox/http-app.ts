import path from 'node:path';
import express, { type Express, type RequestHandler } from 'express';
import { z } from 'zod';
import { createMediaRouter, MEDIA_PATH } from '../media/media-router';
import { GATEWAY_PATH, GATEWAY_TOKEN } from './inbox-api';
import type { MessageStore } from './MessageStore';

const MAX_LISTED_MESSAGE_COUNT = 200;
const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/outfit/package.json'));

const gatewayRequestSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('sms'), to: z.string(), text: z.string() }),
  z.object({
    channel: z.literal('push'),
    to: z.string(),
    title: z.string(),
    body: z.string(),
    data: z.record(z.string(), z.unknown()),
  }),
]);

function createGatewayHandler(store: MessageStore): RequestHandler {
  const acceptedKeys = new Set<string>();
  return (request, response) => {
    const idempotencyKey = request.get('Idempotency-Key');
    const { data: message } = gatewayRequestSchema.safeParse(request.body);
    if (request.get('Authorization') !== `Bearer ${GATEWAY_TOKEN}`) {
      response.status(401).json({ error: 'Authorization must carry the gateway token.' });
    } else if (!idempotencyKey || !message) {
      response.status(400).json({ error: 'Expected an Idempotency-Key header and an sms or push message.' });
    } else if (store.rejectedRecipients.has(message.to)) {
      response.status(422).json({ error: 'Recipient rejected' });
    } else {
      if (!acceptedKeys.has(idempotencyKey)) {
        acceptedKeys.add(idempotencyKey);
        store.addMessage(
          message.channel === 'sms'
            ? message
            : { channel: 'push', to: message.to, subject: message.title, text: message.body, data: message.data },
        );
      }
      response.json({ status: 'accepted' });
    }
  };
}

export function createHttpApp(store: MessageStore): Express {
  const app = express();
  app.use(express.static(path.join(__dirname, 'public')));
  app.use('/fonts', express.static(FONT_DIRECTORY));
  app.use(MEDIA_PATH, createMediaRouter());
  app.post(GATEWAY_PATH, express.json(), createGatewayHandler(store));

  app.get('/api/messages', (request, response) => {
    const { to } = z.object({ to: z.string().optional() }).parse(request.query);
    response.json(store.listMessages(to).slice(0, MAX_LISTED_MESSAGE_COUNT));
  });
  app.put('/api/rejected-recipients/:to', (request, response) => {
    store.rejectedRecipients.add(request.params.to);
    response.sendStatus(204);
  });
  app.delete('/api/rejected-recipients/:to', (request, response) => {
    store.rejectedRecipients.delete(request.params.to);
    response.sendStatus(204);
  });
  return app;
}
