export { SettingsScreen as default } from '../../src/features/admin/SettingsScreen';
