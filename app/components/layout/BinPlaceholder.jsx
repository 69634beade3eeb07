import PanePlaceholder from './PanePlaceholder';
import { useTranslation } from '../../context/TranslationContext';
import ToteDrawing from '../drawings/ToteDrawing';

/** Fills the pane where a bin would open. `hasBins` says whether there is one to choose. */
export default function BinPlaceholder({ hasBins }) {
  const { t } = useTranslation();
  const scope = hasBins ? 'aside.chooseBin' : 'aside.noBin';
  return (
    <PanePlaceholder
      drawing={<ToteDrawing isAbsent={!hasBins} />}
      title={t(`${scope}.title`)}
      message={t(`${scope}.message`)}
    />
  );
}
