export { DriverLayout as default } from '../../src/features/driver/DriverLayout';
