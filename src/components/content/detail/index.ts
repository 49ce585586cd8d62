export * from './ItemDetail';
