export const ExportSheetHost = () => null;
