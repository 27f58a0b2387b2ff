import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { FieldRowProps } from '@app/components/FieldRow';
import { FormField } from '@app/components/FormField';
import { ListSection } from '@app/components/ListSection';

import type { RequestForm } from '../hooks/useRequestForm';

interface Props<Values extends FieldValues> {
  form: RequestForm<Values>;
  fields: (FieldRowProps & { name: FieldPath<Values> })[];
  footer?: string;
}

/** The fields of `form`. The return key focuses the next field, and submits from the last one. */
export function FieldSection<Values extends FieldValues>({ form, fields, footer }: Props<Values>) {
  function getReturnKeyProps(fieldIndex: number): TextInputProps {
    const nextField = fields[fieldIndex + 1];
    if (!nextField) return { returnKeyType: 'go', onSubmitEditing: form.submitForm };
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField.name),
    };
  }

  return (
    <ListSection footer={footer}>
      {fields.map((field, index) => (
        <FormField
          key={field.name}
          control={form.control}
          {...field}
          {...getReturnKeyProps(index)}
        />
      ))}
    </ListSection>
  );
}
