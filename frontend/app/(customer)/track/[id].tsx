export { TrackingScreen as default } from '../../../src/features/tracking/TrackingScreen';
