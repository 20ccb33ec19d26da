export const mailScreens = [];
