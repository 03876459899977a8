export const AccountSection = () => null;
