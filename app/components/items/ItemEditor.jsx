import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import CardSegment from '../CardSegment';
import IconButton from '../IconButton';
import Screen from '../Screen';
import TextField from '../TextField';
import styles from './ItemEditor.styles';
import ItemEditorRow from './ItemEditorRow';
import ItemFormSheet from './ItemFormSheet';
import RecyclingList from '../RecyclingList';

/**
 * A whole screen that edits the rows of `editor` (see useItemEditor). The name field is pinned
 * above `footer` and the keyboard, and Return enters a row without closing the keyboard.
 * `listHeader` scrolls with the rows, and `renderBadge(row)` adds a Badge under a row's name.
 */
export default function ItemEditor({
  editor,
  header,
  listHeader,
  footer,
  renderBadge,
  autoFocus = false,
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const insets = useSafeAreaInsets();
  const list = useRef(null);
  const shouldScrollToEnd = useRef(false);
  const { rows } = editor;

  function addRow() {
    if (!editor.hasPendingName) Keyboard.dismiss();
    else if (editor.commitPendingName()) shouldScrollToEnd.current = true;
  }

  function handleContentSizeChange() {
    if (shouldScrollToEnd.current) list.current?.scrollToEnd();
  }

  function editRow(row) {
    shouldScrollToEnd.current = false;
    return openSheet(ItemFormSheet, {
      item: row,
      onSave(content) {
        editor.updateRow(row.key, content);
        return { isSaved: true };
      },
      onDelete: () => editor.removeRow(row.key),
    });
  }

  const nameField = (
    <TextField
      isLabelHidden
      autoFocus={autoFocus}
      label={t('editor.addItem')}
      placeholder={t('editor.addItem')}
      value={editor.pendingName}
      error={editor.pendingNameError}
      returnKeyType="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={editor.setPendingName}
      onSubmitEditing={addRow}
      trailing={
        <IconButton
          icon="add"
          variant="tinted"
          label={t('editor.add')}
          isDisabled={!editor.hasPendingName}
          onPress={addRow}
        />
      }
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.max(0, insets.bottom - 10)}
      style={styles.fill}
    >
      <Screen
        header={header}
        footer={
          <>
            {nameField}
            {footer}
          </>
        }
      >
        <RecyclingList
          ref={list}
          data={rows}
          keyExtractor={(row) => row.key}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={handleContentSizeChange}
          onScrollBeginDrag={() => (shouldScrollToEnd.current = false)}
          contentContainerStyle={styles.list}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <AppText color="secondaryText" style={styles.hint}>
              {t('editor.hint')}
            </AppText>
          }
          renderItem={({ item: row, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
              <ItemEditorRow
                row={row}
                badge={renderBadge?.(row)}
                onChange={(changes) => editor.updateRow(row.key, changes)}
                onEdit={() => editRow(row)}
                onRemove={() => editor.removeRow(row.key)}
              />
            </CardSegment>
          )}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}
