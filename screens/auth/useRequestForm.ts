import { useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type * as v from 'valibot';

import { useServices } from '../../context/ServicesContext';
import type translation from '../../locales/en/translation.json';
import { hasHttpStatus } from '../../services/api/ApiError';
import { classifyError, type ErrorKind } from '../../utils/classifyError';
import { createFormResolver } from '../../utils/createFormResolver';

interface RequestFormOptions<Values extends FieldValues> {
  schema: v.GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<void>;
  /** The HTTP statuses that are shown as the error of one field. */
  fieldErrors: {
    status: number;
    name: FieldPath<Values>;
    messageKey: keyof typeof translation.auth.errors;
  }[];
}

export interface RequestState {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last request failed, unless its status is in `fieldErrors`. */
  failure: ErrorKind | null;
}

/** A form that is submitted to the server. It keeps what was typed when the request fails. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  fieldErrors,
}: RequestFormOptions<Values>): { form: UseFormReturn<Values>; request: RequestState } {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const form = useForm({ resolver: createFormResolver<Values, Values>(schema), defaultValues });
  const [failure, setFailure] = useState<ErrorKind | null>(null);
  const { isSubmitting } = form.formState;

  function showError(error: unknown): void {
    const fieldError = fieldErrors.find(({ status }) => hasHttpStatus(error, status));
    if (fieldError) {
      const message = t(`auth.errors.${fieldError.messageKey}`);
      form.setError(fieldError.name, { message }, { shouldFocus: true });
      return;
    }

    const kind = classifyError(error);
    if (kind === 'unexpected') crashReporter.recordError(error);
    setFailure(kind);
  }

  function submitValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    return sendRequest(values).catch(showError);
  }

  function submitForm(): void {
    if (isSubmitting) return;

    setFailure(null);
    void form.handleSubmit(submitValues)();
  }

  return { form, request: { submitForm, isSubmitting, failure } };
}
