export { CreateProfileScreen as default } from '../src/features/auth/CreateProfileScreen';
