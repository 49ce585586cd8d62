export {AboutSection} from './AboutSection';
export {AccountSection} from './AccountSection';
export {DisplaySection} from './DisplaySection';
export {IndependenceNote} from './IndependenceNote';
export {PrivacyPolicy} from './PrivacyPolicy';
export {UnsentTextSection} from './UnsentTextSection';
