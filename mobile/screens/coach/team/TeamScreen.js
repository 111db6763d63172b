import {keepPreviousData} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {Row} from '../../../components/layout/Flex';
import {PagedList} from '../../../components/layout/PagedList';
import {ListRow} from '../../../components/ListRow';
import {Monogram} from '../../../components/Monogram';
import {SearchField} from '../../../components/SearchField';
import {MIN_SEARCHABLE_COACH_COUNT, NoCoachResults} from '../../../components/team/CoachSearchList';
import {MemberStatusChips} from '../../../components/team/MemberStatusChips';
import {getTeamQuery} from '../../../src/api/team';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useSearchText} from '../../../src/hooks/useSearchText';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function MemberRow({member, onPress}) {
  const {t} = useTranslation('team');
  return (
    <ListRow
      leading={<Monogram name={member.name} colorIndex={member.colorIndex} />}
      title={member.name}
      onPress={onPress}
    >
      <Row gap={6} isWrapping>
        <MemberStatusChips member={member} />
        {member.status === 'ACTIVE' && (
          <AppText variant="detail" tone="secondaryText">
            {t('weekCount', {count: member.weekSessionCount})}
          </AppText>
        )}
      </Row>
    </ListRow>
  );
}

export function TeamScreen({navigation}) {
  const {t} = useTranslation('team');
  const {text, setText, search} = useSearchText();
  const teamQuery = usePagedQuery(getTeamQuery(useWorkspace().business.id, search), {
    placeholderData: keepPreviousData,
  });
  const members = teamQuery.data ?? [];
  const isSearching = text !== '' || search !== '' || teamQuery.isPlaceholderData;
  const isOwnerOnly = !isSearching && members.length === 1;
  const isSearchable = isSearching || members.length >= MIN_SEARCHABLE_COACH_COUNT;
  const inviteAction = {
    label: t('invite.title'),
    onPress: () => navigation.navigate('InviteCoach'),
  };

  const emptyState = isOwnerOnly ? (
    <EmptyState
      icon="account-group-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={inviteAction}
    />
  ) : (
    <NoCoachResults />
  );
  return (
    <>
      <PagedList
        query={teamQuery}
        items={isOwnerOnly ? [] : members}
        header={
          isSearchable ? (
            <SearchField label={t('search')} value={text} onChangeText={setText} />
          ) : undefined
        }
        renderItem={member => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('Coach', {membershipId: member.id})}
          />
        )}
        emptyState={emptyState}
      />
      {!isOwnerOnly && <FloatingAddButton {...inviteAction} />}
    </>
  );
}
