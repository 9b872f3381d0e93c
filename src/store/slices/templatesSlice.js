/**
 * Templates: saving, finding and deleting them.
 */

import { nameKeyOf } from '../../game/seating';
import { toTemplate } from '../../game/stored/storedTemplate';
import unlessRefused from '../unlessRefused';
import listActions from './listActions';

export default function templatesSlice(get) {
  const templates = () => get().storage.templates;

  return {
    templatesActions: listActions(templates),

    /** Saves a new template, or new content for the one that it `replaces`. */
    saveTemplate: (namedSetup, replaces) =>
      unlessRefused(() => {
        const template = toTemplate(namedSetup, replaces);
        templates().save(template);
        return template;
      }, get().showError),

    /** Several may share a name, as after a restore, so the one that a form `loaded` comes first. */
    async findTemplateNamed(name, loaded) {
      const hasName = (template) => nameKeyOf(template.name) === nameKeyOf(name);
      if (loaded && hasName(loaded)) return loaded;
      for await (const page of templates().scan()) {
        const found = page.find(hasName);
        if (found) return found;
      }
      return undefined;
    },

    deleteTemplate: (id) => templates().remove(id),
  };
}
