/**
 * Text as a phone sets it: scaled by the platform's rule, measured in the bundled fonts, and
 * broken into lines.
 */

import { openSync } from 'fontkit';

const FONTS = {
  'Inter-Regular': openSync('assets/fonts/Inter-Regular.ttf'),
  'Inter-Bold': openSync('assets/fonts/Inter-Bold.ttf'),
  Ionicons: openSync('node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
// In ems. The system draws what Inter lacks, such as Chinese and emoji, about this wide.
const FALLBACK_WIDTH = 1.15;
const UNSEEN = /\p{Cf}/u;
const WORDS = /\n|[^ \n-]*-+ *|[^ \n-]+ *| +/g;
const ROUNDING = 0.35;

const shaped = new Map();

/** The `glyphs` of a piece of text, each with its `advance` in ems. */
export function shape(text, { font, features }) {
  const key = `${font.postscriptName} ${features} ${text}`;
  if (!shaped.has(key)) {
    const { glyphs, positions } = font.layout(text, [...features]);
    const advanceOf = ({ id, codePoints }, at) => {
      if (UNSEEN.test(String.fromCodePoint(...codePoints))) return 0;
      return id === 0 ? FALLBACK_WIDTH : positions[at].xAdvance / font.unitsPerEm;
    };
    shaped.set(
      key,
      glyphs.map((glyph, at) => ({ glyph, advance: advanceOf(glyph, at) })),
    );
  }
  return shaped.get(key);
}

function typeOf(props, { platform, fontScale }) {
  const { fontFamily = 'Inter-Regular', fontSize = 14, lineHeight, fontVariant = [] } = props;
  const font = FONTS[fontFamily];
  const uncapped = props.allowFontScaling === false ? 1 : fontScale;
  const capped = Math.min(uncapped, props.maxFontSizeMultiplier || Infinity);
  const size = fontSize * capped;
  return {
    font,
    size,
    color: props.color,
    features: fontVariant.includes('tabular-nums') ? ['tnum'] : [],
    // Android's TextAttributeProps.kt caps the size, and not the line's height.
    lineHeight: lineHeight
      ? lineHeight * (platform === 'android' ? uncapped : capped)
      : (size * (font.ascent - font.descent)) / font.unitsPerEm,
  };
}

const withoutNulls = (props) =>
  Object.fromEntries(Object.entries(props).filter(([, value]) => value !== null));

const pieceOf = (text, type) => {
  const widthOf = (part) => type.size * shape(part, type).reduce((x, one) => x + one.advance, 0);
  return { text, type, width: widthOf(text), inkWidth: widthOf(text.trimEnd()) };
};

/** A text's words, each in its own type. A nested text inherits what it does not set. */
export function wordsOf(view, window, inherited = {}) {
  const props = { ...inherited, ...withoutNulls(view.props) };
  if (view.children.length > 0)
    return view.children.flatMap((child) => wordsOf(child, window, props));
  const type = typeOf(props, window);
  return (`${props.text ?? ''}`.match(WORDS) ?? ['']).map((word) => pieceOf(word, type));
}

const widthOf = (pieces) => pieces.reduce((x, { width }) => x + width, 0);
const lettersOf = ({ text, type }) => [...text].map((letter) => pieceOf(letter, type));
const textOf = (pieces) => pieces.map(({ text }) => text).join('');

/**
 * The `lines` that the words take in this width, and where in the `text` a word was `brokenAt`, or
 * the rest was `cutAt` to make way for "…".
 */
export function setLines(words, room, mostLines) {
  const lines = [[]];
  const brokenAt = [];
  const fits = (line, piece) => widthOf(line) + piece.inkWidth <= room + ROUNDING;
  const add = (piece) => {
    if (lines.at(-1).length > 0 && !fits(lines.at(-1), piece)) lines.push([]);
    lines.at(-1).push(piece);
  };
  for (const word of words) {
    if (word.text === '\n') {
      lines.at(-1).push({ ...word, width: 0, inkWidth: 0 });
      lines.push([pieceOf('', word.type)]);
    } else if (fits([], word)) add(word);
    else {
      brokenAt.push(textOf(lines.flat()).length);
      if (widthOf(lines.at(-1)) > 0) lines.push([]);
      lettersOf(word).forEach(add);
    }
  }

  let cutAt;
  if (mostLines && lines.length > mostLines) {
    const letters = lines
      .splice(mostLines - 1)
      .flat()
      .flatMap(lettersOf);
    const ellipsis = pieceOf('…', letters[0].type);
    const last = [];
    while (letters[0] && letters[0].text !== '\n' && fits([...last, letters[0]], ellipsis))
      last.push(letters.shift());
    cutAt = textOf([...lines.flat(), ...last]).length;
    lines.push([...last, ellipsis]);
  }

  const measured = lines.map((pieces) => ({
    pieces,
    width: widthOf(pieces.slice(0, -1)) + pieces.at(-1).inkWidth,
    height: Math.max(...pieces.map(({ type }) => type.lineHeight)),
  }));
  const text = textOf(words);
  const isWrapped = cutAt !== undefined || lines.length > text.split('\n').length;
  return {
    text,
    lines: measured,
    brokenAt,
    cutAt,
    // Both platforms give a text that wraps all the width that it was offered.
    width: isWrapped ? room : Math.max(...measured.map(({ width }) => width)),
    height: measured.reduce((y, { height }) => y + height, 0),
  };
}
