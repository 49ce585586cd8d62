export * from './Properties';
export {PropertyPicker} from './PropertyPicker';
