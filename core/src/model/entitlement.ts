import * as z from 'zod';

export const entitlementSchema = z.object({ isPro: z.boolean(), productId: z.string(), verifiedAt: z.number() });
export type Entitlement = z.infer<typeof entitlementSchema>;
