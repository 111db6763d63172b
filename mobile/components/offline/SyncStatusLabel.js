import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Flex';

const SYNC_APPEARANCES = {
  PENDING: {icon: 'clock-outline', tone: 'warning'},
  CONFLICT: {icon: 'alert-circle-outline', tone: 'error'},
};

/** Says that a student's mark is on the phone only. */
export function SyncStatusLabel({syncStatus}) {
  const {t} = useTranslation('offline');
  const {icon, tone} = SYNC_APPEARANCES[syncStatus];
  return (
    <Row gap={3}>
      <Icon name={icon} tone={tone} size={13} />
      <AppText variant="captionStrong" tone={tone}>
        {t(`syncStatus.${syncStatus}`)}
      </AppText>
    </Row>
  );
}
