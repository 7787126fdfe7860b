export { RideScreen as default } from '../../src/features/booking/RideScreen';
