export type MediaPicker = null;
