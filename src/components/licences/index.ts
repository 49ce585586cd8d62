export * from './LicenceList';
