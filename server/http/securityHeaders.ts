import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';
import { APPLE_ISSUER, appleWebClientId } from '../auth/apple';
import type { World } from '../services';

const APPLE_SCRIPTS = 'https://appleid.cdn-apple.com';

/** Helmet is set up once here; its Fastify plugin would parse the policy for every request. */
export function securityHeaders(world: World): onRequestHookHandler {
  const secure = world.settings.PUBLIC_URL.startsWith('https:');
  const apple = appleWebClientId(world) ? [APPLE_SCRIPTS, APPLE_ISSUER] : [];
  const addHeaders = helmet({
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
  });
  return (request, reply, done) => addHeaders(request.raw, reply.raw, () => done());
}
