export { ExpressScreen as default } from '../../src/features/booking/ExpressScreen';
