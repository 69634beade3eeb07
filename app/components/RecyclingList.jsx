import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/**
 * A row's layout event can arrive after the data has shrunk past its index, as when results narrow
 * during typing. FlashList throws on such an event (Shopify/flash-list#2291), so it is dropped here.
 */
function Cell({ index, onLayout, ...props }) {
  const listContext = useFlashListContext();

  function handleLayout(event) {
    if (listContext.getRef()?.getLayout(index)) onLayout(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** The app's FlashList. A row added at the top shows, instead of being scrolled out of view. */
export default function RecyclingList(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
