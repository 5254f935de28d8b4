/** The shape that a translation of `Source` must have: the same keys, with any text. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
