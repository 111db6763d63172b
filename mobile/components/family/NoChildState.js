import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useShareText} from '../../src/hooks/useShareText';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Button} from '../Button';
import {DetailGroup} from '../DetailGroup';
import {EmptyState} from '../EmptyState';
import {Column} from '../layout/Flex';
import {CopyableItem} from '../payments/CopyableItem';

/** Tells a parent without a linked child which email their coach has to add. */
export function NoChildState() {
  const {t} = useTranslation('parent');
  const {shareText} = useShareText();
  const {email} = useWorkspace().account.user;
  return (
    <Column gap={12} style={styles.container}>
      <View>
        <EmptyState
          icon="account-child-outline"
          title={t('noChild.title')}
          message={t('noChild.message')}
        />
      </View>
      <DetailGroup>
        <CopyableItem label={t('noChild.email')} title={email} />
      </DetailGroup>
      <Button
        label={t('noChild.share')}
        icon="share-variant-outline"
        onPress={() => shareText(t('noChild.shareText', {email}))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({container: {flexGrow: 1, justifyContent: 'center'}});
