import { useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { useScrollToView } from '@/components/ui/ScrollContent';

export interface ControlProps<
  Values extends FieldValues,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, unknown>;
  name: Name;
}

/** The props of an input, with `control` and `name` in place of those that the form supplies. */
export type ControlledProps<Values extends FieldValues, InputProps> = ControlProps<Values> &
  Omit<InputProps, 'value' | 'onChange' | 'error'>;

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: unknown) => void;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends ControlProps<Values, Name> {
  className?: string;
  children: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** The error of a list field is a sparse array when it concerns an item. */
function getErrorMessage(error: FieldError | (FieldError | undefined)[] | undefined) {
  return Array.isArray(error) ? error.find(Boolean)?.message : error?.message;
}

/** Binds any input that has no text focus to the form, and scrolls to it when it is the first error. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  className,
  children,
}: FormFieldProps<Values, Name>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} className={className}>
      {children({ value, onChange, error: getErrorMessage(fieldState.error) })}
    </View>
  );
}
