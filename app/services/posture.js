import isEqual from 'lodash/isEqual';

import { addFoldListener } from '../../modules/fold-posture';
import { createEmitter } from '../utils/events/createEmitter';
import { convertNativeFold } from '../utils/layout/convertNativeFold';

/**
 * `onChange(listener)` calls `listener` with the current Fold (see utils/layout/getWindowLayout.js)
 * or null, at once and on each change. It returns the function that unsubscribes.
 */
export function createPosture() {
  const changes = createEmitter();
  let currentFold = null;

  // Both platforms repeat an unchanged fold, on each return to the foreground or hinge movement.
  addFoldListener((event) => {
    const fold = event.fold ? convertNativeFold(event.fold) : null;
    if (isEqual(fold, currentFold)) return;
    currentFold = fold;
    changes.emit(fold);
  });

  return {
    onChange(listener) {
      listener(currentFold);
      return changes.subscribe(listener);
    },
  };
}
