import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { FieldRow, type FieldRowProps } from './FieldRow';

interface Props<Values extends FieldValues, Output> extends FieldRowProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A FieldRow bound to a text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldRow
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...rowProps}
    />
  );
}
