import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useZodForm } from './useZodForm';

/**
 * The form of a record that can also change on another phone. Newer `savedValues` replace the
 * fields that the user has not edited.
 */
export function useEditorForm<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  savedValues: Partial<NoInfer<Input>>,
) {
  const form = useZodForm(schema, {
    values: savedValues as Input,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const [editedNames] = useState(() => new Set<string>());

  /**
   * Returns the fields of `output` to send: those that the user has edited, and those of an earlier
   * attempt, which the server can have saved although it seemed to fail.
   */
  function getChanges(output: Output): Partial<Output> {
    for (const [name, value] of Object.entries(form.getValues())) {
      if (!isEqual(value, savedValues[name])) editedNames.add(name);
    }
    return pick(output, [...editedNames]);
  }

  return { ...form, getChanges };
}

export type EditorForm<Input extends FieldValues, Output extends object> = ReturnType<
  typeof useEditorForm<Input, Output>
>;
