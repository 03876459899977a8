export const NotesSection = () => null;
