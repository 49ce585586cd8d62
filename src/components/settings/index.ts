export * from './AboutSection';
export * from './AccountSection';
export * from './DisplaySection';
export * from './IndependenceNote';
export * from './PrivacyPolicy';
export {UnsentTextSection} from './UnsentTextSection';
