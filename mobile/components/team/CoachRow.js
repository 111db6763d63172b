import {StyleSheet} from 'react-native';

import {CheckIcon} from '../CheckIcon';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Monogram} from '../Monogram';

const MONOGRAM_SIZE = 40;

/** A row of a coach list, with an `icon` in place of a `coach`. `isSelected` makes it a radio. */
export function CoachRow({coach, icon, isSelected, ...props}) {
  const radioProps = isSelected !== undefined && {
    role: 'radio',
    'aria-checked': isSelected,
    hasChevron: false,
    trailing: <CheckIcon isChecked={isSelected} />,
  };
  const leading = coach ? (
    <Monogram name={coach.name} colorIndex={coach.colorIndex} size={MONOGRAM_SIZE} />
  ) : (
    <IconTile icon={icon} tone="secondaryText" size={MONOGRAM_SIZE} isRound />
  );
  return (
    <ListRow leading={leading} title={coach?.name} style={styles.row} {...radioProps} {...props} />
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 10}});
