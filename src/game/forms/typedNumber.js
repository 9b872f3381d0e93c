const DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u061C\u200E\u200F]/g;
const NUMBER = /^([+\-−–]?) ?(\d+|[1-9][,\u066C]\d{3})$/;

/** Unicode lays out every script's digits in runs of ten, from zero. */
function valueOfDigit(digit) {
  const code = digit.codePointAt(0);
  let start = code;
  while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
  return (code - start) % 10;
}

/** Accepts any script's digits, a sign, spaces around, leading zeros and "1,000". Otherwise NaN. */
export default function readNumber(typed) {
  const text = [...typed.normalize('NFKC').replace(DIRECTION_MARKS, '').trim()]
    .map((character) => (DIGIT.test(character) ? valueOfDigit(character) : character))
    .join('');
  const [, sign, digits] = NUMBER.exec(text) ?? [];
  if (!digits) return NaN;
  const size = Number(digits.replace(/\D/, ''));
  return sign === '' || sign === '+' ? size : 0 - size;
}
