export { SalesScreen as default } from '../../../src/features/totals/TotalsScreen';
