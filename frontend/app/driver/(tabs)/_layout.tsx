export { DriverTabs as default } from '../../../src/features/driver/DriverTabs';
