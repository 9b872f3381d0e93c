import { useRef, useState } from 'react';

// A path is "name", or one level down: "playerNames.0", "rules.bagLimit".
const valueAt = (draft, path) => path.split('.').reduce((value, key) => value[key], draft);

function withValue(draft, path, value) {
  const [key, subKey] = path.split('.');
  if (subKey === undefined) return { ...draft, [key]: value };
  const copy = Array.isArray(draft[key]) ? [...draft[key]] : { ...draft[key] };
  copy[subKey] = value;
  return { ...draft, [key]: copy };
}

/**
 * A draft, checked by a zod schema as it is typed.
 * `read` turns the draft into values. `textPaths` lists their text fields in the order of Next.
 */
export default function useForm({
  initial, read = (draft) => draft, schema, textPaths,
}) {
  const [pristine, setPristine] = useState(initial);
  const [draft, setDraft] = useState(pristine);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputs = useRef({}).current;
  const handlers = useRef({}).current;

  const values = read(draft);
  const result = schema.safeParse(values);
  const paths = textPaths(values);
  const errorAt = (path) => result.error?.issues.find((issue) => issue.path.join('.') === path)?.message;
  const isEdited = (path) => valueAt(draft, path) !== valueAt(pristine, path);

  // Handlers are made once, so that a keystroke renders only the controls that it changes.
  const kept = (key, handler) => {
    handlers[key] ??= handler;
    return handlers[key];
  };
  const setterOf = (path) => kept(`set ${path}`, (value) => {
    setDraft((current) => withValue(current, path, value));
  });

  return {
    draft,
    values,
    setterOf,
    isValid: result.success,
    hasTypedText: paths.some(isEdited),

    focus: (path) => inputs[path]?.focus(),

    reset(next) {
      setPristine(next);
      setDraft(next);
    },

    /** Calls `onValid` with the clean values, or moves to the first field in error. */
    submit(onValid) {
      setWasSubmitted(true);
      if (result.success) onValid(result.data);
      else inputs[paths.find(errorAt)]?.focus();
    },

    /** The props of the TextField at `path`. */
    field(path) {
      const next = paths[paths.indexOf(path) + 1];
      return {
        value: valueAt(draft, path),
        error: wasSubmitted || isEdited(path) ? errorAt(path) : undefined,
        onChangeText: setterOf(path),
        inputRef: kept(`ref ${path}`, (input) => { inputs[path] = input; }),
        returnKeyType: next ? 'next' : 'done',
        submitBehavior: next ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: kept(`focus ${next}`, () => inputs[next]?.focus()),
      };
    },
  };
}
