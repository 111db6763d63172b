import {openSheet} from '../../src/stores/sheetStore';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {Icon} from '../Icon';
import {SheetBody} from './SheetBody';

function OptionSheet({title, message, options, selectedValue, onClose}) {
  return (
    <SheetBody title={title} message={message} onClose={onClose}>
      <DetailGroup>
        {options.filter(Boolean).map(({value, label, ...itemProps}) => (
          <DetailItem
            key={String(value)}
            title={label}
            aria-selected={value === selectedValue}
            trailing={value === selectedValue && <Icon name="check" tone="primary" size={22} />}
            onPress={() => onClose(value)}
            {...itemProps}
          />
        ))}
      </DetailGroup>
    </SheetBody>
  );
}

/**
 * Shows `{title, message?, options, selectedValue?}` and resolves to the chosen value, or undefined.
 * An option is `{value, label}` with any props of DetailItem. Falsy options are left out.
 */
export function chooseOption(question) {
  return openSheet(OptionSheet, question);
}
