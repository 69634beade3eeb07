import { View } from 'react-native';

import styles from './ImportListRow.styles';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import BinChip from '../bins/BinChip';
import CardSegment from '../CardSegment';
import Icon from '../Icon';
import SectionHeader from '../SectionHeader';

function NoteContent({ note: { isSkipped, title, message } }) {
  return (
    <>
      <Icon
        name={isSkipped ? 'close-circle-outline' : 'information-circle-outline'}
        size={20}
        color={isSkipped ? 'danger' : 'accent'}
      />
      <View style={styles.texts}>
        <AppText variant="action">{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {message}
        </AppText>
      </View>
    </>
  );
}

function BinContent({ bin }) {
  const { t } = useTranslation();
  const count = bin.items.length;
  return (
    <>
      <View style={styles.texts}>
        <BinChip bin={bin} hasCode />
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          {`${bin.shelfName} · ${bin.locationName}`}
        </AppText>
      </View>
      <AppText variant="secondary">
        {count > 0 ? t('common.itemCount', { count }) : t('bin.empty')}
      </AppText>
    </>
  );
}

/** Renders a row from buildImportList. */
export default function ImportListRow({ row: { type, value, isFirst, isLast } }) {
  if (type === 'header') return <SectionHeader title={value} />;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View accessible style={styles.row}>
        {type === 'note' ? <NoteContent note={value} /> : <BinContent bin={value} />}
      </View>
    </CardSegment>
  );
}
