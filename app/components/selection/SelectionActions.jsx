import ActionTiles from '../ActionTiles';

/**
 * The batch actions of a selection. Each action's `onPress(selectedEntries)` resolves to true when
 * it is done, which ends the selection.
 */
export default function SelectionActions({ selection, actions }) {
  const { selectedEntries, endSelection } = selection;
  const tiles = actions.map((action) => ({
    ...action,
    isDisabled: selectedEntries.length === 0,
    async onPress() {
      if (await action.onPress(selectedEntries)) endSelection();
    },
  }));
  return <ActionTiles actions={tiles} />;
}
