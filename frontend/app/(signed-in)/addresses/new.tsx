export { NewAddressScreen as default } from '../../../src/features/addresses/AddressFormScreen';
