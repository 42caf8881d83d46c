import { Icon } from './Icon.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';
import { colors } from './theme.js';

/** A menu or single-choice picker in a Sheet, which closes on selection. */
export function OptionSheet({ options, value, onSelect, ...sheetProps }) {
  function selectOption(option) {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            isDestructive={option.isDestructive}
            aria-selected={option.value === value}
            trailing={option.value === value && <Icon name="check" color={colors.link} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
