import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import { Keyboard, type TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

import type { ErrorCode } from '@tapsake/data/errors';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import { useApiMutation } from '@app/api/useApiMutation';

interface RequestFormOptions<Values extends FieldValues, Result> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<Result>;
  onSuccess: (result: Result, values: Values) => void;
  /** The server errors that are shown under a field. Any other becomes `errorMessage`. */
  fieldErrors?: { code: ErrorCode; name: FieldPath<Values> }[];
}

/** A form whose values are the body of one request. */
export function useRequestForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  sendRequest,
  onSuccess,
  fieldErrors = [],
}: RequestFormOptions<Values, Result>) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const mutation = useApiMutation({
    mutationFn: sendRequest,
    onSuccess,
    onError(error) {
      const name = fieldErrors.find(({ code }) => hasErrorCode(error, code))?.name ?? 'root';
      setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
    },
  });

  function submitForm() {
    if (mutation.isPending) return;
    void handleSubmit((values) => {
      Keyboard.dismiss();
      mutation.mutate(values);
    })();
  }

  /** Makes a field's return key move to the field `name`. */
  function getNextKeyProps(name: FieldPath<Values>): TextInputProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    };
  }

  return {
    control,
    getValues,
    getNextKeyProps,
    submitKeyProps: { returnKeyType: 'go', onSubmitEditing: submitForm } satisfies TextInputProps,
    submitForm,
    isDirty: formState.isDirty,
    isPending: mutation.isPending,
    errorMessage: formState.errors.root?.message,
  };
}
