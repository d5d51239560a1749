/** Languages differ in word order and separators, but never in digits. */
export const figuresIn = text =>
  (text.match(/\d+(?:[.,]\d+)*/g) ?? [])
    .map(figure => figure.replace(/[.,]/g, ''))
    .sort();
