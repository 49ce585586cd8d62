export * from './Properties';
