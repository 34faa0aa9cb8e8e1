import type { InboxMessage } from './inbox-api';

const MAX_MESSAGE_COUNT = 5000;

type NewMessage = Pick<InboxMessage, 'channel' | 'to' | 'text'> & Partial<InboxMessage>;

/** The inbox's messages, in memory and newest first. */
export class MessageStore {
  /** Delivery to these recipients fails, as it would at a real provider. */
  readonly rejectedRecipients = new Set<string>();
  private messages: InboxMessage[] = [];
  private nextId = 1;

  addMessage(message: NewMessage): void {
    const defaults = { subject: '', html: null, data: null, attachmentNames: [] };
    const storedMessage = { ...defaults, ...message, id: this.nextId++, receivedAt: Date.now() };
    this.messages = [storedMessage, ...this.messages].slice(0, MAX_MESSAGE_COUNT);
  }

  listMessages(to?: string): InboxMessage[] {
    return this.messages.filter((message) => to === undefined || message.to === to);
  }
}
