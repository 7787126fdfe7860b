export { PickLocationScreen as default } from '../../src/features/addresses/PickLocationScreen';
