export { CustomerTabs as default } from '../../../src/features/shell/CustomerTabs';
