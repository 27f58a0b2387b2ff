export const LONG_ITEM_NAME =
  'Grandfather’s hand-built twelve-string acoustic guitar with the hard travel case';
export const LONG_USER_NAME =
  'Maximiliana Featherstonehaugh-Cholmondeley of the Municipal Lost Property Office';
export const LONG_EMAIL = 'maximiliana.featherstonehaugh-cholmondeley@example.com';
