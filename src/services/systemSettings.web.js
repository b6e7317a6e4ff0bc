// A page cannot open the browser's permission settings.
export const systemSettings = { canOpen: false };
