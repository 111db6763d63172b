import {addDays, getWeekday} from '@otterlane/domain/dates';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ClosureCallout} from '../../../components/cancellations/ClosureCallout';
import {DateField, TimeField} from '../../../components/form/DateTimeFields';
import {FieldPair} from '../../../components/form/FieldPair';
import {FormScreen} from '../../../components/form/FormScreen';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {QueryState} from '../../../components/layout/QueryState';
import {CoachField} from '../../../components/lessons/CoachField';
import {ConflictCallout, ConflictSummary} from '../../../components/lessons/ConflictCallout';
import {DurationField, LocationField} from '../../../components/lessons/LessonFields';
import {RecurrenceFields} from '../../../components/lessons/RecurrenceFields';
import {SeriesPreview} from '../../../components/lessons/SeriesPreview';
import {StudentsField} from '../../../components/lessons/StudentsField';
import {createSchedule, getSchedulePreviewQuery} from '../../../src/api/sessions';
import {getStudentQuery} from '../../../src/api/students';
import {createBuilderSchema} from '../../../src/forms/scheduleForms';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useSchemaForm, useValidInput} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function createDefaultValues({students, startDate, coachMembershipId}) {
  return {
    type: 'WEEKLY',
    studentIds: students.map(student => student.id),
    coachMembershipId,
    location: '',
    startDate,
    startTime: '16:00',
    durationMin: 45,
    weekdays: [getWeekday(startDate)],
    endRule: 'NEVER',
    endDate: addDays(startDate, 27),
    occurrences: 4,
    skipFifthWeek: false,
  };
}

function ScheduleBuilderForm({students, date, navigation}) {
  const {t} = useTranslation('lessons');
  const {business, membership, today} = useWorkspace();
  const schema = useMemo(() => createBuilderSchema(business.timezone), [business.timezone]);
  const form = useSchemaForm(
    schema,
    createDefaultValues({students, startDate: date ?? today, coachMembershipId: membership.id}),
  );
  const [type, startDate] = useWatch({control: form.control, name: ['type', 'startDate']});
  const isWeekly = type === 'WEEKLY';
  const getPreviewQuery = input => getSchedulePreviewQuery(business.id, input);
  const preview = useApiQuery(getPreviewQuery(useValidInput(form, schema))).data;
  const save = useSave({
    form,
    request: (input, options) => createSchedule(business.id, input, options),
    successMessage: t(isWeekly ? 'builder.savedSeries' : 'builder.savedSession'),
    onSuccess: navigation.goBack,
  });

  // The weekday follows the start date until the user picks other weekdays.
  function selectStartWeekday(newStartDate) {
    if (form.getValues('weekdays').every(weekday => weekday === getWeekday(startDate))) {
      form.setValue('weekdays', [getWeekday(newStartDate)]);
    }
  }

  return (
    <FormScreen
      form={form}
      save={save}
      submitLabel={t('builder.submit')}
      footer={<ConflictSummary conflicts={preview?.conflicts} />}
    >
      <SegmentedField
        name="type"
        options={['WEEKLY', 'ONE_TIME'].map(value => ({value, label: t(`builder.type.${value}`)}))}
      />
      <StudentsField initialStudents={students} />
      <LocationField />
      <FieldPair>
        <DateField
          name="startDate"
          label={t(isWeekly ? 'builder.startDate' : 'fields.date')}
          onChange={selectStartWeekday}
        />
        <TimeField name="startTime" label={t('fields.time')} />
      </FieldPair>
      <DurationField />
      {isWeekly && <RecurrenceFields />}
      {business.hasTeam && <CoachField schema={schema} getPreviewQuery={getPreviewQuery} />}
      <ConflictCallout conflicts={preview?.conflicts} />
      <ClosureCallout sessions={preview?.sessions} />
      {preview?.skippedDates && <SeriesPreview preview={preview} />}
    </FormScreen>
  );
}

/** Takes an optional `date` and `studentId` to start from. */
export function ScheduleBuilderScreen({navigation, route}) {
  const {date, studentId} = route.params ?? {};
  const studentQuery = useApiQuery(getStudentQuery(studentId), {enabled: studentId !== undefined});
  const renderForm = students => (
    <ScheduleBuilderForm students={students} date={date} navigation={navigation} />
  );
  return studentId ? (
    <QueryState query={studentQuery}>{student => renderForm([student])}</QueryState>
  ) : (
    renderForm([])
  );
}
