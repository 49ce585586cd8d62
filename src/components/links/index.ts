export {IncomingLink} from './IncomingLink';
export {useAccountOffer} from './useAccountOffer';
export {useLinkedRow} from './useLinkedRow';
export {useOpenInBrowser, useOpenOutside, useOpenTarget} from './useOpenTarget';
export {useSideItem} from './useSideItem';
