import type { MediaKind } from '@chairday/domain';
import type { LocalFile } from './media-store';

export interface PickedMedia {
  kind: MediaKind;
  uri: string;
}

export interface MediaPicker {
  /** Asks for access to the library on first use. Resolves to an empty list when the user cancels. */
  pickMedia: (kinds: MediaKind[], maxCount: number) => Promise<PickedMedia[] | 'denied'>;
  /** A JPEG with a long edge of at most `maxEdgePx`, and without the original's metadata. */
  resizePhoto: (uri: string, maxEdgePx: number) => Promise<LocalFile>;
}
