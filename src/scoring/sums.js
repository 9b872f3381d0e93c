export const sumOf = (items, valueOf = (item) => item) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const bySide = (sides, valueOf) =>
  Object.fromEntries(sides.map((side) => [side.id, valueOf(side)]));
