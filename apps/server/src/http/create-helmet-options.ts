import type { HelmetOptions } from 'helmet';
import type { HttpDependencies } from './http-dependencies.ts';

export function createHelmetOptions({ publicUrl, webSentryDsn }: HttpDependencies): HelmetOptions {
  const isHttps = publicUrl.startsWith('https:');
  const sentryOrigins = webSentryDsn === undefined ? [] : [new URL(webSentryDsn).origin];
  return {
    contentSecurityPolicy: {
      directives: {
        // SQLite runs as WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and CodeMirror insert style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws'), ...sentryOrigins],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    strictTransportSecurity: isHttps,
    // An authorization popup returns its result through window.opener, which this header would remove.
    crossOriginOpenerPolicy: false,
    // Under the default, no-referrer, a browser can send `Origin: null`, which fails the cookie's Origin check.
    referrerPolicy: { policy: 'strict-origin' },
  };
}
