export { EarningsScreen as default } from '../../../src/features/totals/TotalsScreen';
