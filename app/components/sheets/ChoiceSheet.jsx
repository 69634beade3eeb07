import Card from '../Card';
import CheckMark from '../CheckMark';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/** Resolves to the `value` of the chosen option: `{ value, title, subtitle? }`. */
export default function ChoiceSheet({ title, subtitle, options, selectedValue, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onDismiss={onClose}>
      <Card>
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={value}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={<CheckMark isRound isChecked={value === selectedValue} />}
            onPress={() => onClose(value)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
