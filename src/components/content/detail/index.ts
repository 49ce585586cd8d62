export * from './ItemDetail';
export * from './TopBarActions';
