export { SuspendedScreen as default } from '../src/features/account/SuspendedScreen';
