export * from './AboutSection';
export * from './AccountSection';
export * from './IndependenceNote';
