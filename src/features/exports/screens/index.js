export const exportsScreens = [];
