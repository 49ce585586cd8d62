interface FakePurchase {
  id: string;
  /** In epoch milliseconds. */
  expiresAt: number;
}

/** Stands in for a store's signature, so that an edited receipt is refused. */
const seal = (text: string): number =>
  [...text].reduce((sum, char) => (sum * 131 + char.charCodeAt(0)) % 1e9, 7);

export function writeReceipt({id, expiresAt}: FakePurchase): string {
  const claim = `fake-store.${id}.${expiresAt}`;
  return `${claim}.${seal(claim)}`;
}

export function readReceipt(receipt: string): FakePurchase | null {
  const [, id = '', expiresAt] = receipt.split('.');
  const purchase = {id, expiresAt: Number(expiresAt)};
  return writeReceipt(purchase) === receipt ? purchase : null;
}
