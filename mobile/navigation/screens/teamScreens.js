import {AddTimeOffScreen} from '../../screens/coach/team/AddTimeOffScreen';
import {CoachLessonsScreen} from '../../screens/coach/team/CoachLessonsScreen';
import {CoachScreen} from '../../screens/coach/team/CoachScreen';
import {InviteCoachScreen} from '../../screens/coach/team/InviteCoachScreen';
import {TeamScreen} from '../../screens/coach/team/TeamScreen';
import {TimeOffScreen} from '../../screens/coach/team/TimeOffScreen';
import {UncoveredLessonsScreen} from '../../screens/coach/team/UncoveredLessonsScreen';
import {restrictScreens} from './restrictScreens';

export const TEAM_SCREENS = [
  ...restrictScreens('manageBusiness', [
    {name: 'Team', component: TeamScreen, titleKey: 'team:menu.title'},
    {name: 'InviteCoach', component: InviteCoachScreen, titleKey: 'team:invite.title'},
    {name: 'Coach', component: CoachScreen, titleKey: 'lessons:fields.coach'},
    {name: 'CoachLessons', component: CoachLessonsScreen, titleKey: 'team:lessons.title'},
  ]),
  ...restrictScreens('manageSchedule', [
    {name: 'TimeOff', component: TimeOffScreen, titleKey: 'team:timeOffMenu.title'},
    {name: 'AddTimeOff', component: AddTimeOffScreen, titleKey: 'team:cover.screenTitle'},
    {
      name: 'UncoveredLessons',
      component: UncoveredLessonsScreen,
      titleKey: 'lessons:flags.uncovered',
    },
  ]),
];
