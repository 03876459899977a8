/** Returns the verifier of each store, or null for a store without credentials. */
export async function createVerifiers({apple, google}) {
  const verifiers = {apple: null, google: null};
  if (apple) {
    const {AppleVerifier} = await import('./AppleVerifier.js');
    verifiers.apple = new AppleVerifier(apple);
  }
  if (google) {
    const {GoogleVerifier} = await import('./GoogleVerifier.js');
    verifiers.google = new GoogleVerifier(google);
  }
  return verifiers;
}
