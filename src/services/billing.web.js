/** Subscriptions are sold only through the app stores, which a browser cannot reach. */
export const isAvailable = false;
