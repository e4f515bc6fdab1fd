export const clock = { getNowMillis: () => Date.now() };
