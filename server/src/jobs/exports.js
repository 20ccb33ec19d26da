export const concurrency = 1;
export const taskList = {};
export const cronItems = [];
