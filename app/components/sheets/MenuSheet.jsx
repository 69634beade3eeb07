import Card from '../Card';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/**
 * A list of `actions`: `{ icon, title, subtitle?, isDanger?, onPress }`. Falsy entries are skipped.
 * The sheet closes before the action runs.
 */
export default function MenuSheet({ title, subtitle, actions, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onDismiss={onClose}>
      <Card>
        {actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
