// The library never rejects: it resolves to `{assets}`, `{didCancel}` or `{errorCode}`.
export const launchImageLibrary = jest.fn(async () => ({didCancel: true}));
