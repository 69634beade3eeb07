import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectBinPathText, selectBinsWithAlias } from '../../store/selectors';
import { collapseWhitespace } from '../../utils/text/collapseWhitespace';
import Banner from '../Banner';

/** Says how Peek will treat `text` as an alias. Neither warning prevents saving it. */
export default function LabelWarnings({ binId, text }) {
  const snapshot = useSnapshot();
  const { t } = useTranslation();
  const labelAlias = collapseWhitespace(text);
  const otherBins = selectBinsWithAlias(snapshot, labelAlias, binId);

  return (
    <>
      {otherBins.length > 0 && (
        <Banner
          icon="copy-outline"
          title={t('readLabel.sharedTitle', { count: otherBins.length })}
          message={t('readLabel.sharedMessage', {
            bins: otherBins
              .map((bin) => `${bin.code} (${selectBinPathText(snapshot, bin)})`)
              .join(', '),
          })}
        />
      )}
      {labelAlias.length === 1 && (
        <Banner icon="text-outline" message={t('alias.singleCharacter')} />
      )}
    </>
  );
}
