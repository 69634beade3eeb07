import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useRef, useState } from 'react';

import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useValidation } from '../../hooks/useValidation';

/**
 * The state of a form in a sheet. Errors show from the first submit on. `onSubmit(values)` runs
 * when every field is valid, once at a time, and closes the sheet itself. Dismissing a changed
 * form asks first.
 *
 * @param {{schemas: object, initialValues: object, onSubmit: Function, onClose: Function}} options
 *   `schemas` holds a yup schema for each key of `initialValues`.
 */
export function useSheetForm({ schemas, initialValues, onSubmit, onClose }) {
  const getFieldError = useValidation();
  const confirmDiscard = useDiscardPrompt();
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSubmitting = useRef(false);
  const errors = mapValues(schemas, (schema, name) => getFieldError(schema, values[name]));

  const setValue = (name, value) => setValues((current) => ({ ...current, [name]: value }));

  const getFieldProps = (name) => ({
    value: values[name],
    error: hasSubmitted ? errors[name] : null,
    onChangeText: (text) => setValue(name, text),
  });

  async function submitForm() {
    setHasSubmitted(true);
    if (isSubmitting.current || Object.values(errors).some(Boolean)) return;
    isSubmitting.current = true;
    try {
      await onSubmit(mapValues(schemas, (schema, name) => schema.cast(values[name])));
    } finally {
      isSubmitting.current = false;
    }
  }

  async function dismissForm() {
    if (isEqual(values, initialValues) || (await confirmDiscard())) onClose();
  }

  return { values, setValue, getFieldProps, submitForm, dismissForm };
}
