/**
 * The widest text that each field takes. One team keeps its default name, and so goes by its players'.
 */

export const LONG_NAMES = [
  'WWWWWWWWWWWWWWWWWWWW',
  'Maximiliana Wolfgang',
  'Bartholomew-Johansen',
  'Åsa 李雷 Østergaard 🃏!',
  'Christopher Montague',
  'Wilhelmina Featherby',
];
export const LONG_TEAMS = ['MMMMMMMMMMMMMMMMMMMM', 'Team B', 'Wednesday Night Club'];
export const LONG_TEMPLATE_NAME = 'W'.repeat(30);
export const LONG_NOTE = 'W'.repeat(40);
