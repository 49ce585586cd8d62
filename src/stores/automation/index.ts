export {useConnection} from './connectionStore';
export {
  mayCallService,
  useAutomationLink,
  useHasService,
  useServiceUse,
} from './link';
export {rulesTargetOf, useRules} from './rulesStore';
export {
  subscriptionOffer,
  useReceiptDelivery,
  useSubscription,
} from './subscriptionStore';
