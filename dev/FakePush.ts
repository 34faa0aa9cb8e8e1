import type { PushMessage, PushService } from '@chairday/frontend/src/services/push-service';

export class FakePush implements PushService {
  private readonly handlers = new Set<(message: PushMessage) => void>();

  register(): Promise<string | null> {
    return Promise.resolve('fake-push-token');
  }

  onReceive(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }
}
