import {STUDENT_FILTERS} from '@otterlane/domain/schemas/students';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceChips} from '../../../components/ChoiceChips';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {Column} from '../../../components/layout/Flex';
import {PagedList} from '../../../components/layout/PagedList';
import {TopBarAction} from '../../../components/layout/TopBarAction';
import {SearchField} from '../../../components/SearchField';
import {UnsentInvitationsCard} from '../../../components/spreadsheets/UnsentInvitationsCard';
import {StudentRow} from '../../../components/students/StudentRow';
import {useSearchText} from '../../../src/hooks/useSearchText';
import {useStudentsQuery} from '../../../src/hooks/useStudentsQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function StudentsScreen({navigation, route}) {
  const filter = route.params?.filter ?? 'ACTIVE';
  const {t} = useTranslation('students');
  const {hasPermission} = useWorkspace();
  const {text, setText, search} = useSearchText();
  const studentsQuery = useStudentsQuery({search, filter});
  const openStudent = useCallback(
    ({id}) => navigation.navigate('Student', {studentId: id}),
    [navigation],
  );
  const addAction = hasPermission('editStudents') && {
    label: t('add'),
    onPress: () => navigation.navigate('AddStudent'),
  };
  const isUnfiltered = filter === 'ACTIVE' && search === '';
  const hasNoStudents = isUnfiltered && studentsQuery.data?.length === 0;
  const emptyKey = search ? 'noResults' : `empty.${filter}`;

  const header = (
    <Column gap={6}>
      <SearchField label={t('search')} value={text} onChangeText={setText} />
      <ChoiceChips
        options={STUDENT_FILTERS.map(value => ({value, label: t(`filter.${value}`)}))}
        value={filter}
        onChange={value => navigation.setParams({filter: value})}
        isScrolling
      />
      {addAction && isUnfiltered && <UnsentInvitationsCard />}
    </Column>
  );
  return (
    <>
      <PagedList
        query={studentsQuery}
        header={header}
        renderItem={student => <StudentRow student={student} onSelect={openStudent} />}
        emptyState={
          <EmptyState
            icon={search ? 'account-search-outline' : 'account-multiple-outline'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            action={hasNoStudents && addAction}
          />
        }
      />
      {addAction && !hasNoStudents && <FloatingAddButton {...addAction} />}
      {addAction && (
        <TopBarAction
          label={t('spreadsheets:import.action')}
          onPress={() => navigation.navigate('ImportStudents')}
        />
      )}
    </>
  );
}
