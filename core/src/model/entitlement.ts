export interface Entitlement {
  isPro: boolean;
  productId: string;
  verifiedAt: number;
}
