export * from './ProjectView';
