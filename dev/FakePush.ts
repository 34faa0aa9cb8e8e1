import type {
  PushHandler,
  PushMessage,
  PushPermission,
  PushService,
} from '@chairday/frontend/src/services/push-service';

/** Records the tokens that it issues, and emits test events. The local inbox shows the messages sent to them. */
export class FakePush implements PushService {
  readonly issuedTokens: string[] = [];
  permission: PushPermission = 'askable';
  /** The user's answer to the permission prompt. */
  grantsPermission = true;

  private readonly token = `fake:${Math.random().toString(36).slice(2)}`;
  private readonly receiveHandlers = new Set<PushHandler>();
  private readonly openHandlers = new Set<PushHandler>();
  private launchMessage: PushMessage | null = null;

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  register(): Promise<string | null> {
    if (this.permission === 'askable') this.permission = this.grantsPermission ? 'granted' : 'blocked';
    if (this.permission === 'blocked') return Promise.resolve(null);
    this.issuedTokens.push(this.token);
    return Promise.resolve(this.token);
  }

  onReceive(handler: PushHandler): () => void {
    this.receiveHandlers.add(handler);
    return () => this.receiveHandlers.delete(handler);
  }

  onOpen(handler: PushHandler): () => void {
    const { launchMessage } = this;
    this.launchMessage = null;
    this.openHandlers.add(handler);
    if (launchMessage) handler(launchMessage);
    return () => this.openHandlers.delete(handler);
  }

  emitReceive(message: PushMessage): void {
    for (const handler of this.receiveHandlers) handler(message);
  }

  /** Without a subscriber, the tap is the one that launches the app. */
  emitTap(message: PushMessage): void {
    if (this.openHandlers.size === 0) this.launchMessage = message;
    for (const handler of this.openHandlers) handler(message);
  }
}
