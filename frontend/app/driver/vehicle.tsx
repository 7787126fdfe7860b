export { VehicleScreen as default } from '../../src/features/driver/VehicleScreen';
