import * as z from 'zod';

const idSchema = z.string().regex(/^[!-~]{1,300}$/);

const receiptSchema = z.object({
  purchaseId: idSchema,
  productId: idSchema,
  expiresAt: z.int().min(0).max(Date.UTC(9999, 0)),
});

/** Verifier of store `fake`. It trusts any receipt: JSON `{purchaseId, productId, expiresAt}`. */
export const fakeVerifier = {
  async parseReceipt(receipt) {
    return receiptSchema.parse(JSON.parse(receipt));
  },

  async fetchPurchase({purchaseId, productId, expiresAt}) {
    return {
      purchaseId,
      productId,
      expiresAt,
      isActive: expiresAt > Date.now(),
      isSandbox: false,
      willRenew: false,
    };
  },
};
