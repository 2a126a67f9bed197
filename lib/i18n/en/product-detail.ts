export const productDetail = {};
