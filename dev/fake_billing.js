export const createFakeBilling = () => ({});
