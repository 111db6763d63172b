import {addDays, getWeekStart} from '@otterlane/domain/dates';

import {Column} from '../../components/layout/Flex';
import {QueryState} from '../../components/layout/QueryState';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {CoachTotalsGroup} from '../../components/reports/CoachTotalsGroup';
import {ReportFigures} from '../../components/reports/ReportFigures';
import {RevenueCard} from '../../components/reports/RevenueCard';
import {TrendChart} from '../../components/reports/TrendChart';
import {WeekSwitcher} from '../../components/WeekSwitcher';
import {getWeeklyReportQuery} from '../../src/api/reports';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';

export function ReportScreen({navigation, route}) {
  const {business, today} = useWorkspace();
  const weekStart = route.params?.weekStart ?? getWeekStart(today);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const reportQuery = useApiQuery(getWeeklyReportQuery(business.id, weekStart));
  const selectWeek = date => navigation.setParams({weekStart: date});
  return (
    <ScrollScreen>
      <WeekSwitcher
        weekStart={weekStart}
        isLastWeek={isCurrentWeek}
        onShift={dayCount => selectWeek(addDays(weekStart, dayCount))}
      />
      <QueryState query={reportQuery}>
        {report => (
          <>
            <Column gap={10}>
              <RevenueCard report={report} isCurrentWeek={isCurrentWeek} />
              <ReportFigures report={report} />
            </Column>
            <TrendChart trend={report.trend} onSelectWeek={selectWeek} />
            <CoachTotalsGroup coaches={report.coaches} />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
