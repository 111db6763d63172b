import {Row} from './layout/Flex';
import {StatusChip} from './StatusChip';

/** Each of `chips` is the props of a StatusChip. Falsy chips are left out. */
export function StatusChipRow({chips}) {
  const visibleChips = chips.filter(Boolean);
  return (
    visibleChips.length > 0 && (
      <Row gap={6} isWrapping>
        {visibleChips.map(chip => (
          <StatusChip key={chip.label} {...chip} />
        ))}
      </Row>
    )
  );
}
