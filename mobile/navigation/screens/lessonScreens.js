import {CalendarScreen} from '../../screens/coach/lessons/CalendarScreen';
import {LessonScreen} from '../../screens/coach/lessons/LessonScreen';
import {NeedsMarkingScreen} from '../../screens/coach/lessons/NeedsMarkingScreen';
import {RescheduleScreen} from '../../screens/coach/lessons/RescheduleScreen';
import {ScheduleBuilderScreen} from '../../screens/coach/lessons/ScheduleBuilderScreen';
import {restrictScreens} from './restrictScreens';

export const LESSON_SCREENS = [
  {name: 'Calendar', component: CalendarScreen, titleKey: 'tabs.calendar'},
  {name: 'Lesson', component: LessonScreen, titleKey: 'lessons:detail.title'},
  {name: 'NeedsMarking', component: NeedsMarkingScreen, titleKey: 'home:needsMarking.title'},
  ...restrictScreens('manageSchedule', [
    {name: 'ScheduleBuilder', component: ScheduleBuilderScreen, titleKey: 'lessons:builder.title'},
    {name: 'Reschedule', component: RescheduleScreen, titleKey: 'lessons:reschedule.title'},
  ]),
];
