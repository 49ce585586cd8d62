export {useConnection} from './connectionStore';
export {useAutomationLink, useHasService, useServiceUse} from './link';
export {rulesTargetOf, useRules} from './rulesStore';
export {
  subscriptionOffer,
  useReceiptDelivery,
  useSubscription,
} from './subscriptionStore';
