import { get, type FieldPath, type FieldValues, type UseFormReturn } from "react-hook-form";
import { showErrorToast } from "@/components/ui/toast";
import { isApiError } from "@/lib/api/api-error";

/** Shows each field error of the API under its field, or a toast if the error concerns no field of `form`. */
function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  if (error instanceof Error) throw error;
  // The end of the session aborts a running request, and the form closes with it.
  if (!isApiError(error)) return;
  const fieldErrors = Object.entries(error.details.fields ?? {}).filter(
    ([path]) => get(form.getValues(), path) !== undefined,
  );
  if (fieldErrors.length === 0) showErrorToast(error);
  fieldErrors.forEach(([path, message], index) =>
    form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
  );
}

/** Returns a function that validates `form` and calls `save`. If `save` rejects, the form keeps its input. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const { isSubmitting } = form.formState;
  const submit = form.handleSubmit((values) => save(values).catch((error: unknown) => showSubmitError(form, error)));
  return async () => {
    // The return key still submits while the button shows progress.
    if (!isSubmitting) await submit();
  };
}
