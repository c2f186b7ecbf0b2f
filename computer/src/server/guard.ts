import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { secureHeaders } from 'hono/secure-headers';
import { timingSafeEqual } from 'node:crypto';

export const LOOPBACK = '127.0.0.1';

function isToken(given: string | undefined, token: string): boolean {
  const [a, b] = [Buffer.from(given ?? ''), Buffer.from(token)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** Lets in only the page that this run opened. The token comes in its first address, and in a cookie from then on. */
export function guard(token: string): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (context, next) => {
    const port = context.env.incoming.socket.localPort;
    const own = new URL(`http://${LOOPBACK}:${port}`);
    const { host, origin = own.origin, 'sec-fetch-site': site = 'none' } = context.req.header();
    // A page on another local port is sent our cookie, and its images carry no Origin: only the site header shows it.
    if (host !== own.host || origin !== own.origin || site === 'same-site') {
      return context.text('Only the app itself may ask for this.', 403);
    }
    const cookie = `photo-cleaner-${port}`;
    if (isToken(context.req.query('token'), token)) {
      setCookie(context, cookie, token, { httpOnly: true, sameSite: 'Strict' });
    } else if (!isToken(getCookie(context, cookie), token)) {
      return context.text('Open the address that photo-cleaner printed when it last started.', 401);
    }
    return next();
  };
}

/** The page can reach no other host, and no other page can embed it or its photos. */
export const pagePolicy: MiddlewareHandler = secureHeaders({
  strictTransportSecurity: false,
  referrerPolicy: 'same-origin',
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    // React Native for the web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});
