export * from './MissingOrganization';
export * from './OtherAccount';
export * from './SignInChoice';
export * from './TokenEntry';
export * from './UserCode';
export * from './Welcome';
