export const brandingScreens = [];
