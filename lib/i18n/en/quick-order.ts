export const quickOrder = {};
