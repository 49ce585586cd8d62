export * from './AccountRow';
export * from './MissingOrganization';
export * from './OtherAccount';
export * from './SignInButtons';
export * from './SignInChoice';
export * from './TokenEntry';
export * from './UserCode';
export * from './Welcome';
