import { useNavigation } from '@react-navigation/native';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectCanEdit } from '../../store/selectors';
import RemovedBinState from '../bins/RemovedBinState';
import ToteDrawing from '../drawings/ToteDrawing';
import EmptyState from '../EmptyState';
import NavigationHeader from '../NavigationHeader';
import Screen from '../Screen';

/**
 * Renders `children(bin)` while the user can edit the bin. A sync can delete it, or take the edit
 * role away, while its camera is open.
 */
export default function EditableBinGate({ binId, children }) {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const { t } = useTranslation();
  const bin = snapshot.binsById.get(binId);
  if (!bin) return <RemovedBinState onClose={navigation.goBack} />;
  if (selectCanEdit(snapshot, bin.zoneId)) return children(bin);

  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        drawing={<ToteDrawing />}
        title={t('capture.readOnly')}
        message={t('errors.READ_ONLY')}
      />
    </Screen>
  );
}
