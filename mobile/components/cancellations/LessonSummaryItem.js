import {formatInstant} from '@otterlane/domain/dateFormats';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {joinStudentNames} from '../../src/i18n/describeSession';
import {AppText} from '../AppText';
import {DetailItem} from '../DetailGroup';
import {LessonLocation} from '../lessons/LessonLocation';

/** A DetailItem with a session's time, students, location and coach. */
export function LessonSummaryItem({session, ...props}) {
  const {timezone} = useWorkspace().business;
  return (
    <DetailItem title={formatInstant(session.startsAt, timezone)} {...props}>
      <AppText variant="detail" numberOfLines={2}>
        {joinStudentNames(session.students)}
      </AppText>
      <LessonLocation session={session} />
    </DetailItem>
  );
}
