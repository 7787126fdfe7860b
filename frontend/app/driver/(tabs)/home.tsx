export { DriverHomeScreen as default } from '../../../src/features/driver/DriverHomeScreen';
