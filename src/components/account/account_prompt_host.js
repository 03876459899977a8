export const AccountPromptHost = () => null;
