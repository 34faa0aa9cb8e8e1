type PluralStem<Key> = Key extends `${infer Stem}_other` ? Stem : never;

/** The keys of the English `Source`, so that a missing one fails the type check, and any further plural forms. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & Partial<Record<`${PluralStem<keyof Source>}_${'zero' | 'two' | 'few' | 'many'}`, string>>;
