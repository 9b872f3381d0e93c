/**
 * Draws laid-out windows side by side, as SVG, with their insets tinted.
 */

import { isField, isModal, isScroller, isSwitch } from './layOut.mjs';
import { boxOf, safeAreaOf } from './reach.mjs';
import { shape } from './text.mjs';

const GAP = 12;

/** React Native holds a colour as the number 0xAARRGGBB. */
const colorOf = (number) =>
  typeof number === 'number'
    ? (number < 0 ? number + 2 ** 32 : number)
        .toString(16)
        .padStart(8, '0')
        .replace(/(..)(.*)/, '#$2$1')
    : 'none';

const rect = ({ x, y, width, height }, look = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${look}/>`;

function drawBox(view, box) {
  const { backgroundColor, borderColor, borderWidth, borderRadius } = view.props;
  const radius = `rx="${Math.min(borderRadius ?? 0, box.width / 2, box.height / 2)}"`;
  if (isSwitch(view)) return rect(box, 'rx="14" fill="grey"');
  if (view.type.startsWith('RNSVG')) return rect(box, 'fill="none" stroke="silver"');
  const stroke = `stroke="${colorOf(borderColor)}" stroke-width="${borderWidth ?? 0}"`;
  const rule = (y, height) =>
    rect({ ...box, y, height: height ?? 0 }, `fill="${colorOf(borderColor)}"`);
  return (
    rect(box, `${radius} fill="${colorOf(backgroundColor)}" ${stroke}`) +
    rule(box.y, view.props.borderTopWidth) +
    rule(box.y + box.height - 1, view.props.borderBottomWidth)
  );
}

function drawText(view, box) {
  const { inner, frame, setting, props } = view;
  const share = { center: 0.5, right: 1 }[props.textAlign] ?? 0;
  let top = box.y + inner.y - frame.y + (isField(view) ? (inner.height - setting.height) / 2 : 0);
  return setting.lines
    .flatMap(({ pieces, width, height }) => {
      let x = box.x + inner.x - frame.x + share * (inner.width - width);
      top += height;
      return pieces.flatMap(({ text, type }) => {
        const unit = type.size / type.font.unitsPerEm;
        const y = top - height / 2 + (unit * (type.font.ascent + type.font.descent)) / 2;
        return shape(text.replace('\n', ''), type).map(({ glyph, advance }) => {
          const at = `translate(${x} ${y}) scale(${unit} ${-unit})`;
          x += advance * type.size;
          return `<path transform="${at}" fill="${colorOf(type.color)}" d="${glyph.path.toSVG()}"/>`;
        });
      });
    })
    .join('');
}

const clipped = ({ x, y, width, height }, inside) =>
  `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}">${inside}</svg>`;

function draw(view) {
  const box = boxOf(view);
  const inside = view.setting
    ? drawText(view, box)
    : view.children
        .filter((child) => child.frame && !isModal(child))
        .map(draw)
        .join('');
  const clips = isScroller(view) || view.setting || view.props.overflow === 'hidden';
  return `<g opacity="${view.props.opacity ?? 1}">${drawBox(view, box)}${clips ? clipped(box, inside) : inside}</g>`;
}

/** `layers` are the app's tree and any modal over it. */
export function drawWindow(layers, window) {
  const safe = safeAreaOf(window);
  const outline = ({ x = 0, y = 0, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`;
  const insets = `<path fill="#F0F3" fill-rule="evenodd" d="${outline(window)}${outline(safe)}"/>`;
  return { ...window, svg: layers.map(draw).join('') + insets };
}

/** The windows in columns as high as the highest. */
export function sheetOf(drawn) {
  const height = Math.max(...drawn.map((one) => one.height));
  const next = { x: 0, y: 0, right: 0 };
  const placed = drawn.map((one) => {
    if (next.y + one.height > height) Object.assign(next, { x: next.right + GAP, y: 0 });
    const svg = `<svg x="${next.x}" y="${next.y}" width="${one.width}" height="${one.height}">${one.svg}</svg>`;
    Object.assign(next, {
      y: next.y + one.height + GAP,
      right: Math.max(next.right, next.x + one.width),
    });
    return svg;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${next.right}" height="${height}" style="background:grey">${placed.join('')}</svg>`;
}
