import Button from '../components/Button';
import ToteDrawing from '../components/drawings/ToteDrawing';
import EmptyState from '../components/EmptyState';
import SplitPanes from '../components/layout/SplitPanes';
import Screen from '../components/Screen';
import { useInventoryStore, useSnapshot } from '../context/InventoryContext';
import { useLayout } from '../context/LayoutContext';
import { useTranslation } from '../context/TranslationContext';

/** Offers no reset: the database may be the user's only copy. */
export default function DatabaseErrorScreen() {
  const { t, describeError } = useTranslation();
  const store = useInventoryStore();
  const { error } = useSnapshot();

  const { hasHinge } = useLayout();

  const content = (
    <Screen>
      <EmptyState
        drawing={<ToteDrawing isAbsent />}
        title={t('databaseError.title')}
        message={describeError(error)}
      >
        <Button label={t('common.tryAgain')} onPress={store.open} />
      </EmptyState>
    </Screen>
  );
  return hasHinge ? <SplitPanes primary={content} /> : content;
}
