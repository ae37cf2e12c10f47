import type { FastifyHelmetOptions } from '@fastify/helmet';
import { APPLE_ISSUER, appleWebClientId } from '../auth/apple';
import type { World } from '../services';

const APPLE_SCRIPTS = 'https://appleid.cdn-apple.com';

export function securityHeaders(world: World): FastifyHelmetOptions {
  const secure = world.settings.PUBLIC_URL.startsWith('https:');
  const apple = appleWebClientId(world) ? [APPLE_SCRIPTS, APPLE_ISSUER] : [];
  return {
    contentSecurityPolicy: {
      directives: {
        defaultSrc: ["'self'", ...apple],
        scriptSrc: ["'self'", ...apple],
        // react-native-web and the admin write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    // Apple's web flow answers from a pop-up.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: secure,
  };
}
