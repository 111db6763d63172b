import {useTranslation} from 'react-i18next';

import {Avatar} from '../Avatar';
import {DetailItem} from '../DetailGroup';

export function LessonCoachItem({session}) {
  const {t} = useTranslation('lessons');
  return (
    <DetailItem
      leading={<Avatar name={session.coachName} colorIndex={session.coachColorIndex} size={32} />}
      label={t('fields.coach')}
      title={session.coachName}
    />
  );
}
