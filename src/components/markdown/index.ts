export {ScrollerContext, type Scroller} from './anchors';
export * from './codeColors';
export {SuggestionContext} from './context';
export * from './Disclosure';
export * from './Markdown';
export * from './OpenOnGitHub';
export * from './useOpenLink';
