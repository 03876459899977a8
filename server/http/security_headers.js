import fastifyHelmet from '@fastify/helmet';

/** Sets the headers of the web client on every response; pages replace the policy. */
export async function addSecurityHeaders(server) {
  const {publicUrl, crashReportOrigin} = server.config;
  await server.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and the print frame create style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', crashReportOrigin].filter(
          Boolean,
        ),
        frameSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && {
      includeSubDomains: false,
    },
  });
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
