export const SendMaterialButton = () => null;
export const MailHistorySection = () => null;
