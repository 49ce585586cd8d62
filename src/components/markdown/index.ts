export * from './Disclosure';
export * from './Markdown';
export * from './OpenOnGitHub';
export * from './useOpenLink';
