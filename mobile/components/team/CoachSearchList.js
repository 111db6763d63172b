import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {matchesSearch} from '../../src/matchesSearch';
import {EmptyState} from '../EmptyState';
import {SearchField} from '../SearchField';
import {SheetList} from '../sheets/SheetList';

/** A shorter list of coaches fits on the screen, and so has no search field. */
export const MIN_SEARCHABLE_COACH_COUNT = 7;

export function NoCoachResults() {
  const {t} = useTranslation('team');
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('noResults.title')}
      message={t('noResults.message')}
    />
  );
}

/** The virtualised list of a SheetBody with `hasOwnList`. `query.data.items` are all the coaches. */
export function CoachSearchList({query, header, renderCoach}) {
  const {t} = useTranslation('team');
  const [text, setText] = useState('');
  const coaches = query.data?.items ?? [];
  return (
    <>
      {coaches.length >= MIN_SEARCHABLE_COACH_COUNT && (
        <SearchField label={t('search')} value={text} onChangeText={setText} />
      )}
      <SheetList
        query={query}
        items={coaches.filter(({name}) => matchesSearch(name, text))}
        header={text === '' ? header : undefined}
        renderItem={renderCoach}
        emptyState={<NoCoachResults />}
      />
    </>
  );
}
