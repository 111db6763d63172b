import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Button} from './Button';
import {Row} from './layout/Flex';

/** `action` is an optional `{label, onPress}`. */
export function GroupHeading({title, tone = 'secondaryText', action}) {
  return (
    <Row style={styles.heading}>
      <AppText role="heading" variant="overline" tone={tone}>
        {title}
      </AppText>
      {action && <Button variant="plain" isCompact style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 24, justifyContent: 'space-between', paddingLeft: 4},
  action: {marginVertical: -10, marginRight: -8},
});
