export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** `blocked` can only be changed in the phone's settings. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

export type PushHandler = (message: PushMessage) => void;

export interface PushService {
  /** Shows no prompt. */
  getPermission: () => Promise<PushPermission>;
  /** Asks for permission if necessary. Resolves to the device's token, or to null when permission is denied. */
  register: () => Promise<string | null>;
  /** Calls `handler` for a message that arrives while the app is open. Returns a function that unsubscribes. */
  onReceive: (handler: PushHandler) => () => void;
  /** Calls `handler` once for each tapped message, including one tapped before the subscription. */
  onOpen: (handler: PushHandler) => () => void;
}
