import {ExportScreen} from '../../screens/coach/spreadsheets/ExportScreen';
import {ImportStudentsScreen} from '../../screens/coach/spreadsheets/ImportStudentsScreen';

export const SPREADSHEET_SCREENS = [
  {
    name: 'ImportStudents',
    component: ImportStudentsScreen,
    titleKey: 'spreadsheets:import.title',
    permission: 'editStudents',
  },
  {
    name: 'Export',
    component: ExportScreen,
    titleKey: 'spreadsheets:export.title',
    permission: 'exportRecords',
  },
];
