export {ScrollerContext, type Scroller} from './anchors';
export {CODE_COLORS} from './codeColors';
export {SuggestionContext} from './context';
export {Disclosure} from './Disclosure';
export {Markdown} from './Markdown';
export {OpenOnGitHub} from './OpenOnGitHub';
export {TextOutline} from './TextOutline';
export {useOpenLink} from './useOpenLink';
