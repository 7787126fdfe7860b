import { seedEmulators } from '../seed';
import { runMain } from './runMain';

runMain(seedEmulators);
