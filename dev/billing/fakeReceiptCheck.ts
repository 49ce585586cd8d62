import type {ReceiptCheck} from '../../server/context';
import {readReceipt} from './receipt';

/** Accepts what the fake store issued. */
export const fakeReceiptCheck: ReceiptCheck = async receipt => {
  const purchase = readReceipt(receipt);
  return purchase && {id: purchase.id, expiresAt: new Date(purchase.expiresAt)};
};
