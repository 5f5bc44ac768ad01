export { getStatement } from './getStatement';
