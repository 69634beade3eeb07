import { useCallback } from 'react';

import { useTranslation } from '../context/TranslationContext';
import { findValidationFailure } from '../store/schemas';

/** Returns `getFieldError(schema, value)`: the sentence to show beside the field, or null. */
export function useValidation() {
  const { t } = useTranslation();

  return useCallback(
    (schema, value) => {
      const failure = findValidationFailure(schema, value);
      return failure && t(`validation.${failure.key}`, failure.params);
    },
    [t],
  );
}
