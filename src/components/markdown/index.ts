export {ScrollerContext, type Scroller} from './anchors';
export * from './Disclosure';
export * from './Markdown';
export * from './OpenOnGitHub';
export * from './useOpenLink';
