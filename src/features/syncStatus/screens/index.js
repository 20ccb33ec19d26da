export const syncStatusScreens = [];
