import { collectFieldErrors, type FieldErrors } from '@field-reporting/domain/validation/field-errors';
import { useMutation } from '@tanstack/react-query';
import type { SubmitEvent } from 'react';
import { flushSync } from 'react-dom';
import * as v from 'valibot';
import { RequestError } from '../../api/http';
import { useLocale } from '../../i18n/use-locale';

/** The server's refusals that concern one field. */
const FIELD_BY_ERROR_CODE: Record<string, string> = {
  account_not_found: 'email',
  email_taken: 'email',
  invalid_code: 'code',
  last_admin: 'isAdmin',
  name_taken: 'name',
};

export interface SubmitOptions<Body> {
  form: { values: unknown; setErrors: (errors: FieldErrors) => void };
  schema: v.GenericSchema<unknown, Body>;
  /** The request body, where it differs from the form's values. */
  input?: unknown;
  onSubmit: (body: Body) => Promise<unknown>;
}

interface Submission {
  handleSubmit: (event: SubmitEvent<HTMLFormElement>) => void;
  isPending: boolean;
  /** A failure that no field shows. */
  error: Error | null;
}

function findErrorField(error: Error | null): string | undefined {
  return error instanceof RequestError ? FIELD_BY_ERROR_CODE[error.code] : undefined;
}

/** Validates a form with the schema that the server uses, sends it, and puts each error beside its field. */
export function useSubmit<Body>({ form, schema, input = form.values, onSubmit }: SubmitOptions<Body>): Submission {
  const locale = useLocale();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: onSubmit });

  function showFieldErrors(formElement: HTMLFormElement, errors: FieldErrors): void {
    flushSync(() => form.setErrors(errors));
    formElement.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }

  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    if (isPending) return;
    reset();
    const formElement = event.currentTarget;
    const result = v.safeParse(schema, input, { lang: locale });
    if (!result.success) return showFieldErrors(formElement, collectFieldErrors(result.issues));

    form.setErrors({});
    mutate(result.output, {
      onError: (refusal) => {
        const field = findErrorField(refusal);
        if (field) showFieldErrors(formElement, { [field]: refusal.message });
      },
    });
  }

  return { handleSubmit, isPending, error: findErrorField(error) ? null : error };
}
