export const PRODUCT_NAME = 'OnHand';
