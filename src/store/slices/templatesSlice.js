/**
 * Templates: saving, finding and deleting them.
 */

import { nameKeyOf } from '../../game/seating';
import { toTemplate } from '../../game/stored/storedTemplate';
import attempt from '../attempt';
import listActions from './listActions';

export default function templatesSlice(get) {
  const templates = () => get().storage.templates;

  return {
    templatesActions: listActions(templates),

    /** Saves a new template, or new content for the one that it `replaces`. */
    saveTemplate: (namedSetup, replaces) =>
      attempt(() => {
        const template = toTemplate(namedSetup, replaces);
        templates().save(template);
        return template;
      }, get().showError),

    async findTemplateNamed(name) {
      for await (const page of templates().scan()) {
        const found = page.find((template) => nameKeyOf(template.name) === nameKeyOf(name));
        if (found) return found;
      }
      return undefined;
    },

    deleteTemplate: (id) => templates().remove(id),
  };
}
