import { Refusal } from '@barbershop/rules/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';
import { haptics } from '@/src/lib/haptics';
import { toastError } from '@/src/lib/toast';

export interface ZodForm<Values extends FieldValues, Parsed> extends Pick<
  UseFormReturn<Values, unknown, Parsed>,
  'control' | 'setValue' | 'getValues' | 'setFocus'
> {
  busy: boolean;
  dirty: boolean;
  /**
   * A press handler that checks the form and runs `action` once at a time. A
   * refusal shows at the field it names, any other failure as a toast.
   */
  submit: (action: (parsed: Parsed) => Promise<void>) => () => Promise<void>;
}

export function useZodForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): ZodForm<Values, Parsed> {
  const { control, setValue, getValues, setFocus, handleSubmit, setError } =
    useForm<Values, unknown, Parsed>({
      resolver: zodResolver(schema),
      defaultValues,
    });
  const { isSubmitting: busy, isDirty: dirty } = useFormState({ control });
  const running = useRef(false);

  function report(error: unknown): void {
    haptics.refuse();
    if (error instanceof Refusal && error.field && error.field in getValues()) {
      const field = error.field as FieldPath<Values>;
      setError(field, { message: error.message }, { shouldFocus: true });
    } else toastError(error);
  }

  const submit: ZodForm<Values, Parsed>['submit'] = (action) => async () => {
    if (running.current) return;
    running.current = true;
    await handleSubmit((parsed) => action(parsed).catch(report))().catch(
      report,
    );
    running.current = false;
  };

  return { control, setValue, getValues, setFocus, busy, dirty, submit };
}
