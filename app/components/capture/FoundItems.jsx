import { View } from 'react-native';

import CameraTips from './CameraTips';
import styles from './FoundItems.styles';
import { useTranslation } from '../../context/TranslationContext';
import { useCandidates } from '../../hooks/useCandidates';
import AppText from '../AppText';
import SectionHeader from '../SectionHeader';

const TIP_ICONS = { above: 'scan-outline', angles: 'layers-outline', brands: 'pricetag-outline' };

/** Capture's second pane: the items recognized so far or, until there are any, how to get them. */
export default function FoundItems({ photos }) {
  const { t, formatNumber } = useTranslation();
  const candidates = useCandidates(photos);
  if (candidates.length === 0) return <CameraTips scope="capture.tips" iconsByKey={TIP_ICONS} />;

  return (
    <>
      <SectionHeader title={t('capture.foundSoFar')} />
      <View style={styles.chips}>
        {candidates.map(({ name, brand, quantity }) => (
          <View accessible key={`${name} ${brand}`} style={styles.chip}>
            <AppText variant="row" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {quantity > 1 && (
              <AppText variant="action" color="accentText">{`×${formatNumber(quantity)}`}</AppText>
            )}
          </View>
        ))}
      </View>
    </>
  );
}
