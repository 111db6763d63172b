import {formatInstant} from '@otterlane/domain/dateFormats';

import {useOpenLesson} from '../../src/hooks/useOpenLesson';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {DetailItem} from '../DetailGroup';
import {Row} from '../layout/Flex';
import {LessonLocation} from './LessonLocation';
import {LessonStatusChip} from './LessonStatusChip';

export function UpcomingLessonItem({session}) {
  const {timezone} = useWorkspace().business;
  return (
    <DetailItem
      icon="swim"
      title={formatInstant(session.startsAt, timezone)}
      onPress={useOpenLesson(session)}
    >
      <LessonLocation session={session} />
      {session.status !== 'SCHEDULED' && (
        <Row>
          <LessonStatusChip session={session} />
        </Row>
      )}
    </DetailItem>
  );
}
