import { createContext, useContext } from 'react';

/** What the entry point hands in: `{ tokenStore, HostedPage, photoPicker, clipboard, push }`. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
