export { AddressesScreen as default } from '../../../src/features/addresses/AddressesScreen';
