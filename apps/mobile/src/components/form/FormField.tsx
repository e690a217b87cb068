import { useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { useScrollToView } from '@/components/ui/ScrollContent';

interface ControlProps<
  Values extends FieldValues,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, unknown>;
  name: Name;
}

export interface DependentFieldProps<Values extends FieldValues> {
  /** Another field to validate again whenever this one is validated. */
  dependentName?: FieldPath<Values>;
}

/** The props of an input, with `control` and `name` in place of those that the form supplies. */
export type ControlledProps<Values extends FieldValues, InputProps> = ControlProps<Values> &
  Omit<InputProps, 'value' | 'onChange' | 'error'>;

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: unknown) => void;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>
  extends ControlProps<Values, Name>, DependentFieldProps<Values> {
  className?: string;
  children: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** The error of a list or object field is nested under the index or key that it concerns. */
function getErrorMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error) return String(error.message);
  return Object.values(error).map(getErrorMessage).find(Boolean);
}

/** Binds any input that has no text focus to the form, and scrolls to it when it is the first error. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  dependentName,
  className,
  children,
}: FormFieldProps<Values, Name>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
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
