export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface PushService {
  /** Asks for permission. Resolves to the device's token, or to null when permission is denied. */
  register: () => Promise<string | null>;
  /** Returns a function that unsubscribes. */
  onReceive: (handler: (message: PushMessage) => void) => () => void;
}
