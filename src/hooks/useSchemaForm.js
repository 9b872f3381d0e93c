import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

const asTyped = (typed) => typed;

/**
 * A form that a zod schema checks as it is typed. `read` turns what was typed into the values to
 * check. `textPaths`, also given what was typed, lists the text fields in the order of Next.
 * What it gives never changes: components follow the form with `useWatch` and `useFormState`.
 */
export default function useSchemaForm({ initial, read = asTyped, schema, textPaths }) {
  const navigation = useNavigation();
  const methods = useForm({
    defaultValues: initial,
    mode: 'onChange',
    shouldFocusError: false,
    resolver: zodResolver(z.pipe(z.transform(read), schema)),
  });

  const [form] = useState(() => {
    const focusFirstError = () => {
      const path = textPaths(methods.getValues()).find((one) => methods.getFieldState(one).invalid);
      if (path) methods.setFocus(path);
    };
    return {
      control: methods.control,
      getValues: methods.getValues,
      reset: methods.reset,
      setFocus: methods.setFocus,
      textPaths,

      /** Calls back with what is typed after each change, until the result is called. */
      subscribe: (onChange) =>
        methods.subscribe({
          formState: { values: true },
          callback: ({ values }) => onChange(values),
        }),

      /** Sets what is not typed. Other fields of its group may become right or wrong with it. */
      change(path, value) {
        methods.setValue(path, value, { shouldDirty: true });
        methods.trigger(path.split('.')[0]);
      },

      /** Sets one text field as typing would, so that no other field gains an error. */
      fill: (path, text) =>
        methods.setValue(path, text, { shouldDirty: true, shouldValidate: true }),

      /** Reorders a list of fields: `order` has each text's old place. An error moves with its text. */
      rearrange(path, texts, order) {
        const paths = texts.map((_, index) => `${path}.${index}`);
        const hasError = order.map((index) => methods.getFieldState(paths[index]).invalid);
        methods.setValue(path, texts, { shouldDirty: true });
        methods.clearErrors(paths);
        methods.trigger(paths.filter((_, index) => hasError[index]));
      },

      /** Checking takes a moment, in which a second tap may already have left the screen. */
      submit: (onValid) =>
        methods.handleSubmit(
          (values) => navigation.isFocused() && onValid(values),
          focusFirstError,
        )(),
    };
  });
  return form;
}
