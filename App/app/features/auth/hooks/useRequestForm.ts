import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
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

export interface SubmitState {
  submitForm: () => void;
  isPending: boolean;
  errorMessage: string | undefined;
}

export interface RequestForm<Values extends FieldValues>
  extends SubmitState, Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'setFocus'> {
  isDirty: boolean;
}

/** A form whose values are the body of one request. */
export function useRequestForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  sendRequest,
  onSuccess,
  fieldErrors = [],
}: RequestFormOptions<Values, Result>): RequestForm<Values> {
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

  return {
    control,
    getValues,
    setFocus,
    submitForm,
    isDirty: formState.isDirty,
    isPending: mutation.isPending,
    errorMessage: formState.errors.root?.message,
  };
}
