/** Origin of the Minuted server. Expo CLI inlines the variable when it builds the bundle. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL;
