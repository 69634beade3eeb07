import { createPosture } from './posture';
import { addFoldListener } from '../../modules/fold-posture';

jest.mock('../../modules/fold-posture', () => ({ addFoldListener: jest.fn() }));

const NATIVE_FOLD = {
  isHalfOpened: true,
  isSeparating: true,
  x: 840,
  y: 0,
  width: 0,
  height: 1400,
  scale: 2,
};
const BOOK_FOLD = {
  state: 'halfOpened',
  orientation: 'vertical',
  bounds: { x: 420, y: 0, width: 0, height: 700 },
};

const emitNativeEvent = (event) => addFoldListener.mock.lastCall[0](event);

function recordFolds(posture) {
  const folds = [];
  const unsubscribe = posture.onChange((fold) => folds.push(fold));
  return { folds, unsubscribe };
}

test('gives a new listener the fold that was reported before it subscribed', () => {
  const posture = createPosture();
  emitNativeEvent({ fold: NATIVE_FOLD });
  expect(recordFolds(posture).folds).toEqual([BOOK_FOLD]);
});

test('reports null again when the window loses its fold', () => {
  const { folds } = recordFolds(createPosture());
  emitNativeEvent({ fold: NATIVE_FOLD });
  emitNativeEvent({});
  expect(folds).toEqual([null, BOOK_FOLD, null]);
});

test('does not repeat an unchanged fold', () => {
  const { folds } = recordFolds(createPosture());
  emitNativeEvent({ fold: NATIVE_FOLD });
  emitNativeEvent({ fold: { ...NATIVE_FOLD } });
  expect(folds).toEqual([null, BOOK_FOLD]);
});

test('stops reporting after unsubscribe', () => {
  const { folds, unsubscribe } = recordFolds(createPosture());
  unsubscribe();
  emitNativeEvent({ fold: NATIVE_FOLD });
  expect(folds).toEqual([null]);
});
