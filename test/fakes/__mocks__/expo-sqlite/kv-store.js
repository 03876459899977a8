export const mockItems = new Map();

export default {
  getAllKeysSync: () => [...mockItems.keys()],
  getItemSync: key => mockItems.get(key) ?? null,
  setItemSync: (key, value) => mockItems.set(key, value),
  removeItemSync: key => mockItems.delete(key),
};
