export * from './charts';
export * from './colors';
export * from './metrics';
export * from './themes';
