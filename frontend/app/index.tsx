export { HomeRedirect as default } from '../src/features/shell/HomeRedirect';
