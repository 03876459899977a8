import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);

/** Returns the root store. */
export const useStore = () => useContext(StoreContext);
