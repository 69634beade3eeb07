import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { MAX_QUERY_LENGTH } from '../utils/records/limits';

const DEBOUNCE_MS = 80;

/**
 * Holds the search field's `text`, and the `query` that follows it: at once after a pause, and at
 * most once per DEBOUNCE_MS during fast typing. `replaceText` sets both immediately.
 */
export function useSearchQuery() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [scheduleQuery] = useState(() =>
    debounce(setQuery, DEBOUNCE_MS, { leading: true, maxWait: DEBOUNCE_MS }),
  );
  useEffect(() => scheduleQuery.cancel, [scheduleQuery]);

  function typeText(nextText) {
    setText(nextText);
    scheduleQuery(nextText);
  }

  function replaceText(nextText) {
    const limitedText = nextText.slice(0, MAX_QUERY_LENGTH);
    scheduleQuery.cancel();
    setText(limitedText);
    setQuery(limitedText);
  }

  return { text, query: query.trim(), typeText, replaceText };
}
