import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {ChildBalance} from '../../components/family/ChildBalance';
import {LeaveChildGroup} from '../../components/family/LeaveChildGroup';
import {Hero} from '../../components/Hero';
import {NotFoundState, QueryState} from '../../components/layout/QueryState';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {PreviewGroup} from '../../components/PreviewGroup';
import {CreditHistoryItem} from '../../components/students/CreditHistoryItem';
import {PackageGroup} from '../../components/students/PackageGroup';
import {FAMILY_OVERVIEW_QUERY} from '../../src/api/family';
import {getCreditHistoryQuery, getStudentQuery} from '../../src/api/students';
import {useApiQuery, usePagedQuery} from '../../src/hooks/useApiQuery';
import {useToday} from '../../src/hooks/useToday';

function ChildDetail({child, navigation}) {
  const {t} = useTranslation('students');
  const today = useToday(child.timezone);
  const studentQuery = useApiQuery(getStudentQuery(child.id));
  const historyQuery = usePagedQuery(getCreditHistoryQuery(child.id));
  return (
    <ScrollScreen>
      <Hero name={child.name} detail={child.businessName} />
      <Card>
        <ChildBalance child={child} hasMeter={false} />
      </Card>
      <QueryState query={studentQuery}>
        {({packages}) => <PackageGroup packages={packages} today={today} />}
      </QueryState>
      <PreviewGroup
        title={t('history.title')}
        query={historyQuery}
        renderItem={entry => <CreditHistoryItem entry={entry} />}
        emptyIcon="history"
        emptyMessage={t('history.empty')}
        onSeeAll={() => navigation.navigate('CreditHistory', {studentId: child.id})}
      />
      <LeaveChildGroup child={child} />
    </ScrollScreen>
  );
}

export function ChildScreen({navigation, route}) {
  return (
    <QueryState query={useApiQuery(FAMILY_OVERVIEW_QUERY)}>
      {({children}) => {
        const child = children.find(({id}) => id === route.params.studentId);
        return child ? <ChildDetail child={child} navigation={navigation} /> : <NotFoundState />;
      }}
    </QueryState>
  );
}
