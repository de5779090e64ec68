import './matchers';

export { startCompany } from '../../server/test/support/company';
export * from './actions';
export * from './browser';
export * from './inspect';
