export const guideScreens = [];
