import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getStudentsQuery} from '../../src/api/students';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useSearchText} from '../../src/hooks/useSearchText';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Button} from '../Button';
import {CheckIcon} from '../CheckIcon';
import {EmptyState} from '../EmptyState';
import {ListRow} from '../ListRow';
import {Monogram} from '../Monogram';
import {SearchField} from '../SearchField';
import {SheetBody} from '../sheets/SheetBody';
import {SheetList} from '../sheets/SheetList';

function StudentSearchList({excludedIds = [], getRowProps}) {
  const {t} = useTranslation('students');
  const {text, setText, search} = useSearchText();
  const studentsQuery = usePagedQuery(getStudentsQuery(useWorkspace().business.id, {search}), {
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <SearchField label={t('search')} value={text} onChangeText={setText} />
      <SheetList
        query={studentsQuery}
        items={studentsQuery.data?.filter(student => !excludedIds.includes(student.id))}
        renderItem={student => (
          <ListRow
            leading={<Monogram name={student.name} size={36} />}
            title={student.name}
            detail={student.birthYear && t('detail.born', student)}
            style={styles.row}
            {...getRowProps(student)}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t('noResults.title')}
            message={t(search ? 'noResults.message' : 'picker.empty')}
          />
        }
      />
    </>
  );
}

/** For openSheet. Closes with one student, who is not among `excludedIds`. */
export function StudentPickerSheet({title, excludedIds, onClose}) {
  return (
    <SheetBody title={title} hasOwnList onClose={onClose}>
      <StudentSearchList
        excludedIds={excludedIds}
        getRowProps={student => ({onPress: () => onClose(student)})}
      />
    </SheetBody>
  );
}

/** For openSheet. Closes with an array of students. */
export function StudentChecklistSheet({initialStudents, onClose}) {
  const {t} = useTranslation('students');
  const [students, setStudents] = useState(initialStudents);

  function getRowProps(student) {
    const isChecked = students.some(({id}) => id === student.id);
    return {
      role: 'checkbox',
      'aria-checked': isChecked,
      hasChevron: false,
      trailing: <CheckIcon isChecked={isChecked} />,
      onPress: () =>
        setStudents(
          isChecked ? students.filter(({id}) => id !== student.id) : [...students, student],
        ),
    };
  }

  return (
    <SheetBody
      title={t('picker.title')}
      footer={
        <Button
          label={t('picker.done', {count: students.length})}
          onPress={() => onClose(students)}
        />
      }
      hasOwnList
      onClose={onClose}
    >
      <StudentSearchList getRowProps={getRowProps} />
    </SheetBody>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 8}});
