export const materialsScreens = [];
