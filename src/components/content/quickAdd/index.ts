export * from './KeptTitle';
export * from './TitleForm';
