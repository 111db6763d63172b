import {useTranslation} from 'react-i18next';

import {useShareText} from '../../src/hooks/useShareText';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';

export function ParentMessageCard({text}) {
  const {t} = useTranslation('cancellations');
  const {shareText} = useShareText();
  return (
    <Column gap={8}>
      <GroupHeading title={t('share.title')} />
      <Card>
        <AppText selectable>{text}</AppText>
        <Button
          label={t('share.action')}
          icon="share-variant-outline"
          onPress={() => shareText(text)}
        />
      </Card>
    </Column>
  );
}
