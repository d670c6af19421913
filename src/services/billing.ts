export type ProductId = 'single' | 'annual' | 'lifetime';

export interface Product {
  id: ProductId;
  /** In units of `currency`, an ISO 4217 code. */
  price: number;
  currency: string;
}

export type OwnedProduct =
  { id: 'single' } | { id: 'annual'; expiresAt: string } | { id: 'lifetime' };

export type ProductsResult = { status: 'success'; products: Product[] } | { status: 'unavailable' };

export type PurchaseResult =
  | { status: 'success'; product: OwnedProduct }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

export type RestoreResult =
  { status: 'success'; products: OwnedProduct[] } | { status: 'unavailable' };

/** The app store. Calls report a failure as `unavailable`; they do not reject. */
export interface Billing {
  getProducts(): Promise<ProductsResult>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
