// The library's browser form discards this promise, which hides a refused write.
export const writeText = text => navigator.clipboard.writeText(text);
