import {StyleSheet, View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {getAccentColor, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Flex';

/** A session's pool, and its coach when the business has a team. */
export function LessonLocation({session}) {
  const {business} = useWorkspace();
  const backgroundColor = getAccentColor(useAppTheme().colors, session.coachColorIndex);
  return (
    <Row isWrapping style={styles.row}>
      <Row gap={3} style={styles.part}>
        <Icon name="map-marker-outline" size={15} />
        <AppText variant="detail" tone="secondaryText" numberOfLines={1}>
          {session.location}
        </AppText>
      </Row>
      {business.hasTeam && (
        <Row gap={5} style={styles.part}>
          <View style={[styles.coachDot, {backgroundColor}]} />
          <AppText variant="detail" tone="secondaryText" numberOfLines={1}>
            {session.coachName}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 2, columnGap: 10},
  part: {flexShrink: 1},
  coachDot: {width: 9, height: 9, marginLeft: 3, borderRadius: 5},
});
