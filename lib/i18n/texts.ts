type Wording<T> = { [Key in keyof T]: T[Key] extends string ? string : Wording<T[Key]> };

/** One feature's texts. The compiler holds the Swedish to the same keys as the English. */
export const defineTexts = <const T>(texts: { en: T; sv: NoInfer<Wording<T>> }) => texts;
