// Parts of the stand-in's sample workspace that many tests use.
export const STALL = 'orbit/app#412';
export const STALL_TITLE =
  'Uploads stall when the network changes mid-transfer';
export const RESUME = 'orbit/app#433';
export const SKETCH = 'Sketch the onboarding checklist';
