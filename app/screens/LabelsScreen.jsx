import { View } from 'react-native';

import styles from './LabelsScreen.styles';
import Button from '../components/Button';
import ToteDrawing from '../components/drawings/ToteDrawing';
import EmptyState from '../components/EmptyState';
import LabelActions from '../components/labels/LabelActions';
import LabelOptions from '../components/labels/LabelOptions';
import LabelPreview from '../components/labels/LabelPreview';
import SplitPanes from '../components/layout/SplitPanes';
import NavigationHeader from '../components/NavigationHeader';
import Screen from '../components/Screen';
import { useLayout } from '../context/LayoutContext';
import { useTranslation } from '../context/TranslationContext';
import { useLabelOutput } from '../hooks/useLabelOutput';
import { useLabelSheet } from '../hooks/useLabelSheet';
import { showTab } from '../navigation/actions';

/** `route.params.binIds` is the initial selection; without it, every bin is selected. */
export default function LabelsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind, hasHinge } = useLayout();
  const choices = useLabelSheet(route.params?.binIds);
  const output = useLabelOutput(choices.sheet);

  const header = <NavigationHeader title={t('labelSheet.title')} />;
  if (choices.bins.length === 0) {
    const emptyScreen = (
      <Screen header={header}>
        <EmptyState
          drawing={<ToteDrawing isAbsent />}
          title={t('labelSheet.empty.title')}
          message={t('labelSheet.empty.message')}
        >
          <Button
            label={t('labelSheet.empty.action')}
            onPress={() => showTab(navigation, 'Shelves')}
          />
        </EmptyState>
      </Screen>
    );
    return hasHinge ? <SplitPanes primary={emptyScreen} /> : emptyScreen;
  }

  const isSplit = kind !== 'single';
  const options = <LabelOptions {...choices} />;
  const actions = <LabelActions {...output} isDisabled={choices.sheet.labels.length === 0} />;
  return (
    <SplitPanes
      primary={
        <Screen isScrollable header={header} footer={!isSplit && actions}>
          <LabelPreview sheet={choices.sheet} />
          {!isSplit && options}
        </Screen>
      }
      secondary={
        <Screen
          isScrollable
          header={
            kind !== 'tabletop' && <NavigationHeader left={null} title={t('labelSheet.options')} />
          }
          footer={actions}
        >
          <View style={kind === 'tabletop' && styles.lowerPane}>{options}</View>
        </Screen>
      }
    />
  );
}
