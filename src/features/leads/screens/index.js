export const leadsScreens = [];
