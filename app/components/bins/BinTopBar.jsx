import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../context/TranslationContext';
import IconButton from '../IconButton';
import NavigationHeader from '../NavigationHeader';
import BinChip from './BinChip';
import styles from './BinTopBar.styles';

/** Floats over the bin's photo, and turns solid, with the label, once the photo has scrolled away. */
export default function BinTopBar({ bin, isSolid, isPane, onClose, onOpenMenu }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeProps = isPane
    ? { icon: 'close', label: t('common.close') }
    : { icon: 'chevron-back', label: t('common.back') };

  return (
    <View style={[styles.bar, isSolid && styles.solid, { paddingTop: insets.top }]}>
      <NavigationHeader
        left={onClose ? <IconButton variant="overlay" {...closeProps} onPress={onClose} /> : null}
        right={
          onOpenMenu && (
            <IconButton
              variant="overlay"
              icon="ellipsis-horizontal"
              label={t('bin.menu')}
              onPress={onOpenMenu}
            />
          )
        }
      >
        {isSolid && <BinChip bin={bin} hasCode />}
      </NavigationHeader>
    </View>
  );
}
