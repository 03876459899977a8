export const SearchShortcut = () => null;
