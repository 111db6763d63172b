import {AddPackageScreen} from '../../screens/coach/students/AddPackageScreen';
import {AddStudentScreen} from '../../screens/coach/students/AddStudentScreen';
import {CorrectPackageScreen} from '../../screens/coach/students/CorrectPackageScreen';
import {CreditHistoryScreen} from '../../screens/coach/students/CreditHistoryScreen';
import {EditStudentScreen} from '../../screens/coach/students/EditStudentScreen';
import {StudentLessonsScreen} from '../../screens/coach/students/StudentLessonsScreen';
import {StudentScreen} from '../../screens/coach/students/StudentScreen';
import {StudentsScreen} from '../../screens/coach/students/StudentsScreen';
import {restrictScreens} from './restrictScreens';

export const STUDENT_SCREENS = [
  ...restrictScreens('viewStudents', [
    {name: 'Students', component: StudentsScreen, titleKey: 'tabs.students'},
    {name: 'Student', component: StudentScreen, titleKey: 'students:detail.title'},
    {name: 'StudentLessons', component: StudentLessonsScreen, titleKey: 'students:lessons.title'},
    {name: 'CreditHistory', component: CreditHistoryScreen, titleKey: 'students:history.title'},
  ]),
  ...restrictScreens('editStudents', [
    {name: 'AddStudent', component: AddStudentScreen, titleKey: 'students:add'},
    {name: 'EditStudent', component: EditStudentScreen, titleKey: 'students:edit'},
    {name: 'AddPackage', component: AddPackageScreen, titleKey: 'students:package.add'},
    {name: 'CorrectPackage', component: CorrectPackageScreen, titleKey: 'students:package.correct'},
  ]),
];
