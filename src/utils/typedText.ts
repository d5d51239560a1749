/** Characters as a person counts them: an emoji or an accented letter is one. */
export const countCharacters = (text: string): number =>
  [...text.normalize('NFC')].length;

export type TypedNumber =
  | {kind: 'blank'}
  | {kind: 'number'; value: number}
  | {kind: 'refused'; cause: 'notANumber' | 'belowRange' | 'aboveRange'};

export interface NumberRange {
  min: number;
  max: number;
}

/** Folds full-width forms, and drops outer spaces and the invisible marks that pasting brings. */
export const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .trim();

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;
// "1,000" is a thousand far more often than it is one.
const THOUSANDS = /^[1-9]\d{0,2},000$/;

/** Reads a decimal as any of the six languages' keyboards writes it. */
export function readNumber(text: string, {min, max}: NumberRange): TypedNumber {
  const tidied = tidy(text);
  if (tidied === '') {
    return {kind: 'blank'};
  }
  const plain = tidied
    .replace(/[,。、]/, THOUSANDS.test(tidied) ? '' : '.')
    .replace(/^[−–ー]/, '-');
  if (!DECIMAL.test(plain)) {
    return {kind: 'refused', cause: 'notANumber'};
  }
  const value = Number(plain);
  if (value < min || value > max) {
    return {kind: 'refused', cause: value < min ? 'belowRange' : 'aboveRange'};
  }
  // Adding 0 turns "-0" into 0.
  return {kind: 'number', value: value + 0};
}
