export type QueryRootKey =
  | 'addresses'
  | 'barcode'
  | 'biometricType'
  | 'branches'
  | 'cartPreview'
  | 'categories'
  | 'config'
  | 'health'
  | 'home'
  | 'offer'
  | 'order'
  | 'orders'
  | 'product'
  | 'productPreview'
  | 'quote'
  | 'quotes'
  | 'search'
  | 'stock'
  | 'user'
  | 'watchList'
  | 'watchLists';

// Makes a query key with any other root a type error.
declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryRootKey, ...unknown[]];
  }
}
