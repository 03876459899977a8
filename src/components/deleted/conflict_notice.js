export const ConflictNotice = () => null;
