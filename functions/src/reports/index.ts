export { getReport } from './getReport';
