export type MediaStore = null;
