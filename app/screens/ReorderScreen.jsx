import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import styles from './ReorderScreen.styles';
import AppText from '../components/AppText';
import Button from '../components/Button';
import NavigationHeader from '../components/NavigationHeader';
import Screen from '../components/Screen';
import SectionHeader from '../components/SectionHeader';
import ReorderList from '../components/shelves/ReorderList';
import { useSnapshot } from '../context/InventoryContext';
import { useTranslation } from '../context/TranslationContext';
import { useCommand } from '../hooks/useCommand';
import { reorderLocations, reorderShelves } from '../store/commands/shelfCommands';
import { selectReorderableLists } from '../store/selectors';

export default function ReorderScreen({ navigation }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const runCommand = useCommand();
  const scrollableRef = useAnimatedRef();
  // A dragged list keeps its own order, so after a failed save it is mounted again.
  const [failureCount, setFailureCount] = useState(0);

  async function saveOrder(list, ids) {
    const { isSaved } = await (list.location
      ? runCommand(reorderShelves, { shelfIds: ids })
      : runCommand(reorderLocations, { locationIds: ids }));
    if (!isSaved) setFailureCount((count) => count + 1);
  }

  return (
    <Screen
      header={<NavigationHeader title={t('reorder.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Animated.ScrollView ref={scrollableRef} contentContainerStyle={styles.content}>
        <AppText variant="secondary" color="secondaryText" style={styles.hint}>
          {t('reorder.hint')}
        </AppText>
        {selectReorderableLists(snapshot).map((list) => (
          <View key={`${list.id} ${failureCount}`}>
            <SectionHeader
              title={
                list.location
                  ? t('reorder.shelvesOf', { name: list.location.name })
                  : t('reorder.locations')
              }
            />
            <ReorderList
              entries={list.entries}
              scrollableRef={scrollableRef}
              onReorder={(ids) => saveOrder(list, ids)}
            />
          </View>
        ))}
      </Animated.ScrollView>
    </Screen>
  );
}
