import { View } from 'react-native';

import styles from './TabBar.styles';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useLayout } from '../context/LayoutContext';
import { useTranslation } from '../context/TranslationContext';

const ICON_BY_ROUTE = { Peek: 'scan', Find: 'search', Shelves: 'albums', Settings: 'settings' };
const MAX_LABEL_FONT_SCALE = 1.2;
const MIN_BOTTOM_PADDING = 4;

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { kind, hasHinge, primarySize } = useLayout();
  const isOnLeftPage = hasHinge && kind !== 'tabletop';

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }]}>
      <View
        role="tablist"
        style={[styles.tabs, isOnLeftPage ? { width: primarySize } : styles.centered]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondaryText';
          const icon = ICON_BY_ROUTE[route.name];
          const label = t(`tabs.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
