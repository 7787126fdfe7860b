export { EditAddressScreen as default } from '../../../src/features/addresses/AddressFormScreen';
