import { once } from 'node:events';
import type { RunningServer } from '../servers/child-server';
import { createHttpApp } from './http-app';
import { MessageStore } from './MessageStore';
import { createSmtpServer } from './smtp-server';

interface InboxOptions {
  host: string;
  httpPort: number;
  smtpPort: number;
}

/** Starts the local stand-in for the mail server and the SMS and push gateway, with a page that shows their messages. */
export async function startInbox({ host, httpPort, smtpPort }: InboxOptions): Promise<RunningServer> {
  const store = new MessageStore();
  const httpServer = createHttpApp(store).listen(httpPort, host);
  const smtpServer = createSmtpServer(store);
  await Promise.all([once(httpServer, 'listening'), once(smtpServer.listen(smtpPort, host), 'listening')]);

  return {
    stop: async () => {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
