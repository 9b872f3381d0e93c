/**
 * Changes to what is kept between games: History and Templates.
 */

import { toTemplate } from '../game/setup';
import attempt from './attempt';
import { historyOf } from './shelfSlice';

export default function librarySlice(set, get) {
  return {
    deleteGame(id) {
      const { storage, game, history } = get();
      if (!history.items.some((past) => past.id === id)) return;
      storage.games.remove(id);
      set({ game: game?.id === id ? null : game, history: historyOf(storage.games) });
    },

    /** Saves a new template, or replaces the one with this `id`. */
    saveTemplate: (namedSetup, id) => attempt(() => {
      const { storage, templates } = get();
      const template = toTemplate(namedSetup, templates.items.find((other) => other.id === id));
      storage.templates.save(template);
      set({ templates: storage.templates.contents() });
      return template;
    }, get().showError),

    deleteTemplate(id) {
      const { templates } = get().storage;
      templates.remove(id);
      set({ templates: templates.contents() });
    },
  };
}
