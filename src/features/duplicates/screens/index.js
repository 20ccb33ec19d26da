export const duplicatesScreens = [];
