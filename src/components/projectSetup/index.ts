export * from './AddSprint';
export * from './BackupNotices';
