export { AppStack as default } from '../../src/components';
