export type VideoCompressor = null;
