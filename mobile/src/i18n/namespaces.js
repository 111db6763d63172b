export {default as account} from './en/account.json';
export {default as business} from './en/business.json';
export {default as common} from './en/common.json';
export {default as home} from './en/home.json';
export {default as lessons} from './en/lessons.json';
export {default as parent} from './en/parent.json';
export {default as students} from './en/students.json';
