import { useFormik } from "formik";
import { useAction } from "./use-action";

type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

interface FormOptions<Values, Arguments extends unknown[]> {
  initialValues: Values;
  /** Maps each field to its translated error, or to undefined. */
  getErrors(values: Values): FieldErrors<Values>;
  onSubmit(values: Values, ...parameters: Arguments): Promise<unknown>;
}

/**
 * A form of text fields. An error shows once its field is touched. `submit` is
 * an action, so Retry after a failure submits the current values.
 */
export function useForm<
  Values extends Record<string, string>,
  Arguments extends unknown[] = []
>({ initialValues, getErrors, onSubmit }: FormOptions<Values, Arguments>) {
  const formik = useFormik({
    initialValues,
    validate: (values) =>
      Object.fromEntries(
        Object.entries(getErrors(values)).filter(([, error]) => error)
      ),
    // `submit` runs the save itself, because Formik passes it no arguments.
    onSubmit: async () => true
  });

  const [submit, isSubmitting] = useAction(async (...parameters: Arguments) => {
    const isValid = await formik.submitForm();
    if (isValid) await onSubmit(formik.values, ...parameters);
  });

  function getFieldProps(name: keyof Values & string) {
    const { value, error, touched } = formik.getFieldMeta(name);
    return {
      value: value as string,
      error: touched ? error : undefined,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      // Leaving an empty field is not an error until the form is submitted.
      onBlur: () => void (value && formik.setFieldTouched(name))
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    reset: (values: Values) => formik.resetForm({ values }),
    getFieldProps,
    submit,
    isSubmitting
  };
}
