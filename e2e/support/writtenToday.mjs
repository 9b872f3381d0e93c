import importSource from './source.mjs';

const { FORMAT, upgrade } = await importSource('src/game/stored/formats.js');

export const undated = (backupText) => ({ ...JSON.parse(backupText), savedAt: '' });

/** What a backup of an earlier release holds once it has been restored and saved again. */
export default function writtenToday(backupText) {
  const { games, templates, ...file } = undated(backupText);
  return {
    ...file,
    format: FORMAT,
    games: games.map((game) => upgrade('game', game)),
    templates: templates.map((template) => upgrade('template', template)),
  };
}
